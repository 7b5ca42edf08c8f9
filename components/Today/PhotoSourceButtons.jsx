import CameraIcon from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import { StyleSheet, View } from "react-native";
import { useFontScale } from "../../hooks/useFontScale";
import ActionButton from "../common/ActionButton";

const MIN_BUTTON_WIDTH = 126;

/** Calls `onSelect("camera")` or `onSelect("library")`. */
export default function PhotoSourceButtons({ isProminent, onSelect }) {
  // The buttons stack when large text no longer fits them side by side.
  const buttonStyle = { flex: 1, minWidth: MIN_BUTTON_WIDTH * useFontScale() };
  return (
    <View style={styles.row}>
      <ActionButton
        label="Camera"
        icon={CameraIcon}
        variant={isProminent ? "primary" : "secondary"}
        onPress={() => onSelect("camera")}
        style={buttonStyle}
      />
      <ActionButton
        label="Library"
        icon={ImageIcon}
        variant="secondary"
        onPress={() => onSelect("library")}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 12 }
});
