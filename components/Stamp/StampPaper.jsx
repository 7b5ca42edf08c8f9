import { View } from "react-native";
import { PAPER_COLORS } from "../../constants/theme";
import PerforatedSquare from "./PerforatedSquare";

/** A perforated square of paper with its shadow. `children` are drawn on it. */
export default function StampPaper({ size, color = PAPER_COLORS.stamp, children, style }) {
  return (
    <View style={[{ width: size, height: size }, style]}>
      <PerforatedSquare size={size} color={color} />
      {children}
    </View>
  );
}
