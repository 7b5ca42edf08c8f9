import { StyleSheet, View } from "react-native";
import StampFace from "../Stamp/StampFace";
import StampOutline from "../Stamp/StampOutline";

// Back to front. The newest stamp, at index 0, lies on top.
const SLOTS = [
  { index: 2, size: 96, transform: [{ translateX: -70 }, { translateY: 8 }, { rotate: "-12deg" }] },
  { index: 1, size: 96, transform: [{ translateX: 70 }, { translateY: 6 }, { rotate: "10deg" }] },
  { index: 0, size: 124, transform: [{ rotate: "-3deg" }] }
];

export const FAN_STAMP_COUNT = SLOTS.length;

/** `stamps`, newest first, fanned out. An outline stands in for each that the diary lacks. */
export default function StampFan({ stamps }) {
  return (
    <View aria-hidden style={styles.fan}>
      {SLOTS.map(({ index, size, transform }) => (
        <View key={index} style={[styles.slot, { transform }]}>
          {stamps[index] ? (
            <StampFace stamp={stamps[index]} size={size} hasPostmark={index === 0} />
          ) : (
            <StampOutline size={size} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { height: 144, alignItems: "center", justifyContent: "center" },
  slot: { position: "absolute" }
});
