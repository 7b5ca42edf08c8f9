import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import { StyleSheet, TextInput, View } from "react-native";
import { FONTS, MAX_FONT_SCALE, MIN_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import IconAction from "./IconAction";

// Bounds the number of conditions in a search query.
const MAX_QUERY_LENGTH = 200;

export default function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }, style]}>
      <SearchIcon size={19} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        selectionColor={colors.accent}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value !== "" && (
        <IconAction
          icon={XIcon}
          label="Clear search"
          color="textMuted"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: MIN_TARGET_SIZE / 2
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid"
  }
});
