import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { PAPER_COLORS, SHADOWS } from "../../constants/theme";
import { PAGE_CANVAS } from "../../utils/canvas/canvasGeometry";

const BINDING_COLORS = [`${PAPER_COLORS.shadow}38`, `${PAPER_COLORS.shadow}00`];

/** The paper of a scrapbook page, shaded along its binding, which clips `children`. */
export default function PageSurface({ width, style, children }) {
  const shapeStyle = {
    width,
    height: width / PAGE_CANVAS.aspectRatio,
    borderTopLeftRadius: width * 0.02,
    borderBottomLeftRadius: width * 0.02,
    borderTopRightRadius: width * 0.06,
    borderBottomRightRadius: width * 0.06
  };
  return (
    <View style={[styles.paper, shapeStyle, style]}>
      <LinearGradient colors={BINDING_COLORS} start={[0, 0]} end={[1, 0]} style={styles.binding} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { overflow: "hidden", backgroundColor: PAPER_COLORS.page, boxShadow: SHADOWS.card },
  binding: { width: "5%", height: "100%" }
});
