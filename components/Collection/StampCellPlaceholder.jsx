import { View } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import StampPaper from "../Stamp/StampPaper";
import StampCellLabel from "./StampCellLabel";

/** Has the dimensions of a StampCell, so that the list does not shift when a month loads. */
export default function StampCellPlaceholder({ size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <StampPaper size={size} color={colors.slot} />
      <StampCellLabel>{"\u00a0"}</StampCellLabel>
    </View>
  );
}
