import LayersIcon from "lucide-react-native/icons/layers";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import { StyleSheet } from "react-native";
import { GUTTERS } from "../../constants/theme";
import Toolbar from "../common/Toolbar";

/** The screen's own `actions`, followed by To front and Undo. */
export default function CanvasToolbar({ actions, editor, canUndo, onUndo }) {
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
  toolbar: { marginHorizontal: GUTTERS.card, marginTop: 14, marginBottom: 10 }
});
