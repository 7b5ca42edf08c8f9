import { StyleSheet, View } from "react-native";
import { PHOTO_INSET_RATIO } from "../../utils/stampGeometry";
import StampPaper from "./StampPaper";
import StampPostmark from "./StampPostmark";

/** Stamp paper with `children` in the photo area. `postmark` is { dayDate, city } or absent. */
export default function StampFrame({ size, postmark, children, style }) {
  const inset = size * PHOTO_INSET_RATIO;
  return (
    <StampPaper size={size} style={style}>
      <View style={[styles.photoArea, { top: inset, right: inset, bottom: inset, left: inset }]}>
        {children}
      </View>
      {postmark && (
        <StampPostmark dayDate={postmark.dayDate} city={postmark.city} stampSize={size} />
      )}
    </StampPaper>
  );
}

const styles = StyleSheet.create({
  photoArea: { position: "absolute", overflow: "hidden" }
});
