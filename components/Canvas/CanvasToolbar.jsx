import LayersIcon from "lucide-react-native/icons/layers";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import { StyleSheet, View } from "react-native";
import { GUTTERS } from "../../constants/theme";
import ReadOnlyNotice from "../common/ReadOnlyNotice";
import Toolbar from "../common/Toolbar";

/** The screen's own `actions`, followed by To front and Undo, or the read-only notice. */
export default function CanvasToolbar({ actions, editor, canUndo, onUndo }) {
  if (!editor.isEditable) {
    return (
      <View style={styles.notice}>
        <ReadOnlyNotice />
      </View>
    );
  }
  const sharedActions = [
    {
      label: "To front",
      icon: LayersIcon,
      disabled: !editor.canBringToFront,
      onPress: () => editor.bringToFront(editor.selectedElement.id)
    },
    { label: "Undo", icon: Undo2Icon, disabled: !canUndo, onPress: onUndo }
  ];
  return <Toolbar actions={[...actions, ...sharedActions]} style={styles.toolbar} />;
}

const styles = StyleSheet.create({
  notice: { marginTop: 14 },
  toolbar: { marginHorizontal: GUTTERS.card, marginTop: 14, marginBottom: 10 }
});
