import { ActionSheetProvider } from "@expo/react-native-action-sheet";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import SessionGate from "../components/Shell/SessionGate";
import { FONT_ASSETS } from "../constants/fontAssets";
import { SessionProvider } from "../contexts/SessionContext";
import { ToastProvider } from "../contexts/ToastContext";
import { useTheme } from "../hooks/useTheme";

export { default as ErrorBoundary } from "../components/Shell/ErrorScreen";

SplashScreen.preventAutoHideAsync();

export default function AppLayout() {
  const { colors } = useTheme();
  // If a font fails to load, the diary opens in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <ActionSheetProvider>
        <SessionProvider>
          <ToastProvider>{(areFontsLoaded || fontError) && <SessionGate />}</ToastProvider>
        </SessionProvider>
      </ActionSheetProvider>
    </GestureHandlerRootView>
  );
}
