import { StyleSheet, View } from "react-native";
import { MAX_CONTENT_WIDTH } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import BarButton from "../common/BarButton";
import ButtonRow from "../common/ButtonRow";

export default function AppTabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    paddingBottom: Math.max(insets.bottom, 8)
  };

  function selectTab(route) {
    // The event lets the focused tab scroll to its top.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, barStyle]}>
      <ButtonRow role="tablist" style={styles.row}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          return (
            <BarButton
              key={route.key}
              role="tab"
              isSelected={isSelected}
              label={title}
              icon={tabBarIcon}
              color={isSelected ? "primary" : "textMuted"}
              onPress={() => selectTab(route)}
            />
          );
        })}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 8, borderTopWidth: StyleSheet.hairlineWidth },
  row: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" }
});
