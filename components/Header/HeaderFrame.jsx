import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** A header row below the status bar. `isBand` draws it on the rose band. */
export default function HeaderFrame({ isBand = false, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bandStyle = isBand && [styles.band, { backgroundColor: colors.header }];
  return (
    <View style={[{ paddingTop: insets.top + 4 }, bandStyle]}>
      <View style={[styles.row, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingBottom: 12,
    borderBottomLeftRadius: RADII.band,
    borderBottomRightRadius: RADII.band
  },
  row: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 52,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 10
  }
});
