import { StyleSheet, View } from "react-native";
import { PAPER_COLORS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import PhotoPlaceholder from "./PhotoPlaceholder";
import StampFrame from "./StampFrame";
import StampOutline from "./StampOutline";

/** Three fanned stamps with `icon` on the middle one. */
export default function StampIllustration({ icon: Icon }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.backdrop, { backgroundColor: colors.sheet }]} />
      <StampOutline size={88} style={styles.left} />
      <StampOutline size={88} style={styles.right} />
      <StampFrame size={116} style={styles.middle}>
        <PhotoPlaceholder>
          <Icon size={42} strokeWidth={1.6} color={PAPER_COLORS.postmark} />
        </PhotoPlaceholder>
      </StampFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 240, height: 180, alignItems: "center", justifyContent: "center" },
  backdrop: { position: "absolute", width: 180, height: 180, borderRadius: 90 },
  left: { position: "absolute", left: 6, top: 56, transform: [{ rotate: "-13deg" }] },
  right: { position: "absolute", right: 6, top: 52, transform: [{ rotate: "11deg" }] },
  middle: { transform: [{ rotate: "-3deg" }] }
});
