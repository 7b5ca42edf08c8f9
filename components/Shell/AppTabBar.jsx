import { StyleSheet, View } from "react-native";
import { FONTS, MAX_CONTENT_WIDTH } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

export default function AppTabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();

  function selectTab(route) {
    // The event lets the focused tab scroll to its top.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={{ backgroundColor: colors.background, paddingBottom: Math.max(insets.bottom, 8) }}>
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
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon size={23} strokeWidth={isSelected ? 2.2 : 1.8} color={colors[color]} />
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={[styles.label, isSelected && styles.selectedLabel]}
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
  row: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", flexDirection: "row" },
  tab: { flex: 1, minHeight: 54, alignItems: "center", gap: 4, paddingTop: 10 },
  label: { fontSize: 11, letterSpacing: -0.1 },
  selectedLabel: { fontFamily: FONTS.semiBold }
});
