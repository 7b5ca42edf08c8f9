import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { FONTS, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

const INPUT_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** Stands in for @react-native-community/datetimepicker, which draws nothing in a browser. */
export default function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  themeVariant,
  onValueChange
}) {
  const { colors } = useTheme();
  const formatDate = (date) => date && format(date, INPUT_PATTERNS[mode]);

  function changeValue(event) {
    const date = parse(event.target.value, INPUT_PATTERNS[mode], value);
    if (isValid(date) && event.target.validity.valid) {
      onValueChange(event, date);
    }
  }

  return (
    <input
      type={mode}
      aria-label={mode === "date" ? "Date" : "Time"}
      defaultValue={formatDate(value)}
      min={formatDate(minimumDate)}
      max={formatDate(maximumDate)}
      onChange={changeValue}
      style={{
        margin: "8px 20px",
        padding: 16,
        border: `1px solid ${colors.border}`,
        borderRadius: RADII.input,
        background: colors.surface,
        color: colors.text,
        colorScheme: themeVariant,
        font: `18px ${FONTS.medium}`
      }}
    />
  );
}
