import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { describeStamp, formatStampNumber } from "../../utils/stampLabels";
import Touchable from "../common/Touchable";
import StampFace from "../Stamp/StampFace";
import SelectionMark from "./SelectionMark";
import StampCellLabel from "./StampCellLabel";

/** A numbered stamp on a sheet. It is a checkbox when `isSelected` is a boolean. */
function StampCell({ stamp, size, isSelected, onPress, onLongPress }) {
  const faceRef = useRef(null);
  const isSelectable = isSelected !== undefined;
  const stampNumber = formatStampNumber(stamp);
  return (
    <Touchable
      role={isSelectable ? "checkbox" : "button"}
      aria-checked={isSelected}
      aria-label={`${describeStamp(stamp)}, ${stampNumber}`}
      onPress={() => onPress(stamp, faceRef)}
      onLongPress={onLongPress && (() => onLongPress(stamp))}
      style={{ width: size }}
    >
      <View ref={faceRef} collapsable={false} style={isSelected && styles.selectedFace}>
        <StampFace stamp={stamp} size={size} />
      </View>
      {isSelectable && <SelectionMark isSelected={isSelected} />}
      <StampCellLabel color={isSelected ? "primary" : "textMuted"}>{stampNumber}</StampCellLabel>
    </Touchable>
  );
}

export default memo(StampCell);

const styles = StyleSheet.create({
  selectedFace: { transform: [{ scale: 0.88 }, { rotate: "-3deg" }] }
});
