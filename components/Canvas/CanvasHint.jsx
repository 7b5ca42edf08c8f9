import { StyleSheet, View } from "react-native";
import { PAPER_COLORS } from "../../constants/theme";
import { useIsLargeText } from "../../hooks/useFontScale";
import AppText from "../common/AppText";
import PhotoPlaceholder from "../Stamp/PhotoPlaceholder";
import StampFrame from "../Stamp/StampFrame";

/** What an empty wall or page of `canvasWidth` shows. Large text takes the space of the stamp. */
export default function CanvasHint({ icon: Icon, title, message, canvasWidth }) {
  const isLargeText = useIsLargeText();
  const stampSize = canvasWidth * 0.3;
  return (
    <View style={styles.hint}>
      {!isLargeText && (
        <StampFrame size={stampSize} style={styles.stamp}>
          <PhotoPlaceholder>
            <Icon size={stampSize * 0.36} strokeWidth={1.6} color={PAPER_COLORS.postmark} />
          </PhotoPlaceholder>
        </StampFrame>
      )}
      <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.text}>
        {title}
      </AppText>
      <AppText variant="detail" adjustsFontSizeToFit style={[styles.text, styles.message]}>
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
  text: { width: "100%", maxWidth: 240, color: PAPER_COLORS.ink, textAlign: "center" },
  message: { maxHeight: "65%" }
});
