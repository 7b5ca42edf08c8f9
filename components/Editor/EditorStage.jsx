import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MAX_CONTENT_WIDTH, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** Centers a stamp of `stampSize` on a dimmed, blurred copy of its photo. */
export default function EditorStage({ photoUri, stampSize, style, children }) {
  const { colors } = useTheme();
  const isInset = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const stageStyle = { paddingVertical: stampSize * 0.11, backgroundColor: colors.sheet };
  return (
    <View style={[styles.stage, stageStyle, isInset && styles.insetStage, style]}>
      {photoUri && (
        <Image
          accessibilityLabel=""
          source={{ uri: photoUri }}
          blurRadius={12}
          cachePolicy="none"
          style={styles.backdrop}
        />
      )}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: "center", overflow: "hidden" },
  insetStage: { borderRadius: RADII.card },
  backdrop: { position: "absolute", inset: -24 }
});
