import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import { StyleSheet, View } from "react-native";
import IconAction from "../common/IconAction";

/** The menu button in the bottom right corner of the card of `name`. */
export default function GalleryMenuButton({ name, onPress, style }) {
  return (
    <View style={[styles.corner, style]}>
      <IconAction
        icon={EllipsisIcon}
        label={`Options for ${name}`}
        color="textMuted"
        onPress={() => onPress(name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", right: 2, bottom: 0 }
});
