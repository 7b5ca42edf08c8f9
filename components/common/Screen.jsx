import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/**
 * The page background, with `children` in a column that is centered on tablets. `header` spans the
 * full width and handles the top inset. In a tab, the tab bar handles the bottom inset.
 */
export default function Screen({ header, isTab = false, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: isTab ? 0 : insets.bottom
  };
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }, insetStyle]}>
      {header}
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" }
});
