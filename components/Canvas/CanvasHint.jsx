import { StyleSheet, View } from "react-native";
import { PAPER_COLORS } from "../../constants/theme";
import AppText from "../common/AppText";
import PhotoPlaceholder from "../Stamp/PhotoPlaceholder";
import StampFrame from "../Stamp/StampFrame";

// The text is drawn on paper of a fixed size, which larger text would overflow.
const MAX_FONT_SCALE = 1.3;

/** What an empty wall or page of `canvasWidth` shows. */
export default function CanvasHint({ icon: Icon, title, message, canvasWidth }) {
  const stampSize = canvasWidth * 0.3;
  return (
    <View style={styles.hint}>
      <StampFrame size={stampSize} style={styles.stamp}>
        <PhotoPlaceholder>
          <Icon size={stampSize * 0.36} strokeWidth={1.6} color={PAPER_COLORS.postmark} />
        </PhotoPlaceholder>
      </StampFrame>
      <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {title}
      </AppText>
      <AppText variant="detail" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: "10%"
  },
  stamp: { marginBottom: 14, transform: [{ rotate: "-5deg" }] },
  text: { maxWidth: 240, color: PAPER_COLORS.ink, textAlign: "center" }
});
