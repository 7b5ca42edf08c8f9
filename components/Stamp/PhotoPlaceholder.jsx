import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { PAPER_COLORS } from "../../constants/theme";

const GRADIENT_COLORS = [PAPER_COLORS.photoPlaceholderStart, PAPER_COLORS.photoPlaceholderEnd];

/** Fills the photo area of a stamp whose photo has not arrived. */
export default function PhotoPlaceholder({ children }) {
  return (
    <LinearGradient colors={GRADIENT_COLORS} start={[0, 0]} end={[1, 1]} style={styles.gradient}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { flex: 1, alignItems: "center", justifyContent: "center" }
});
