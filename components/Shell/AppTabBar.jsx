import { StyleSheet, View } from "react-native";
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

// Five labels share one row. A long press on iOS shows a tab's title at full size.
const MAX_LABEL_SCALE = 1.25;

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
      <View role="tablist" style={styles.row}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon: Icon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? "primary" : "textMuted";
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon size={23} strokeWidth={isSelected ? 2.2 : 1.8} color={colors[color]} />
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 8, borderTopWidth: StyleSheet.hairlineWidth },
  row: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", flexDirection: "row" },
  // Each tab grows from the width of its label, so that the longest label fits a narrow display.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 54,
    alignItems: "center",
    gap: 4,
    paddingTop: 10
  },
  label: { fontSize: 11, letterSpacing: -0.1 }
});
