import { StyleSheet, TextInput, View } from "react-native";
import { FONTS, MAX_FONT_SCALE, RADII, SHADOWS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { getTextLength, isTextWithinLimit, sanitizeText } from "../../utils/text";
import AppText from "./AppText";
import ErrorMessage from "./ErrorMessage";

/**
 * A text field with a grapheme counter. It never truncates at `maxLength`, which would split an
 * emoji or a syllable being composed; the form disables its submit button instead.
 */
export default function CountedTextField({ label, value, maxLength, style, ...inputProps }) {
  const { colors } = useTheme();
  const text = sanitizeText(value);
  const isTooLong = !isTextWithinLimit(text, maxLength);
  const borderColor = isTooLong ? colors.danger : colors.border;
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          aria-label={label}
          value={value}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          selectionColor={colors.accent}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        <AppText variant="label" color={isTooLong ? "danger" : "textMuted"}>
          {`${getTextLength(text)}/${maxLength}`}
        </AppText>
      </View>
      {isTooLong && <ErrorMessage message={`Please keep it to ${maxLength} characters.`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 18,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.input,
    boxShadow: SHADOWS.card
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    maxHeight: 160,
    paddingVertical: 15,
    fontFamily: FONTS.serif,
    fontSize: 18,
    outlineWidth: 0,
    outlineStyle: "solid"
  }
});
