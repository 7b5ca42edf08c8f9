import { Tabs } from "expo-router/js-tabs";
import BookOpenIcon from "lucide-react-native/icons/book-open";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import LayoutGridIcon from "lucide-react-native/icons/layout-grid";
import PinIcon from "lucide-react-native/icons/pin";
import SunIcon from "lucide-react-native/icons/sun";
import AppTabBar from "../../components/Shell/AppTabBar";

export default function TabBarLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: "Today", tabBarIcon: SunIcon }} />
      <Tabs.Screen
        name="collection"
        options={{ title: "Collection", tabBarIcon: LayoutGridIcon }}
      />
      <Tabs.Screen name="calendar" options={{ title: "Calendar", tabBarIcon: CalendarDaysIcon }} />
      <Tabs.Screen name="walls" options={{ title: "Walls", tabBarIcon: PinIcon }} />
      <Tabs.Screen name="scrapbooks" options={{ title: "Scrapbooks", tabBarIcon: BookOpenIcon }} />
    </Tabs>
  );
}
