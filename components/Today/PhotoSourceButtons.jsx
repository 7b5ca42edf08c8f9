import CameraIcon from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import { StyleSheet, View } from "react-native";
import ActionButton from "../common/ActionButton";

/** Calls `onSelect("camera")` or `onSelect("library")`. */
export default function PhotoSourceButtons({ isProminent, onSelect }) {
  return (
    <View style={styles.row}>
      <ActionButton
        label="Camera"
        icon={CameraIcon}
        variant={isProminent ? "primary" : "secondary"}
        onPress={() => onSelect("camera")}
        style={styles.button}
      />
      <ActionButton
        label="Library"
        icon={ImageIcon}
        variant="secondary"
        onPress={() => onSelect("library")}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons stack when large text no longer fits them side by side.
  row: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  button: { flexGrow: 1, minWidth: "45%" }
});
