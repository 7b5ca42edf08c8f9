import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import PinIcon from "lucide-react-native/icons/pin";
import PlusIcon from "lucide-react-native/icons/plus";
import ShareIcon from "lucide-react-native/icons/share";
import ShuffleIcon from "lucide-react-native/icons/shuffle";
import { StyleSheet } from "react-native";
import { useDatabase } from "../../contexts/DatabaseContext";
import { addStampsToWall, scatterWall } from "../../db/walls";
import { useNamedRecordActions } from "../../hooks/browse/useNamedRecordActions";
import { useStampPicker } from "../../hooks/browse/useStampPicker";
import { useCanvasEditor } from "../../hooks/canvas/useCanvasEditor";
import { useUndoHistory } from "../../hooks/canvas/useUndoHistory";
import { usePictureSharing } from "../../hooks/sharing/usePictureSharing";
import { useDisabledBackSwipe } from "../../hooks/useDisabledBackSwipe";
import { calculateWallStampRatio, WALL_CANVAS } from "../../utils/canvas/canvasGeometry";
import CanvasHint from "../Canvas/CanvasHint";
import CanvasStage from "../Canvas/CanvasStage";
import CanvasToolbar from "../Canvas/CanvasToolbar";
import EditableCanvas from "../Canvas/EditableCanvas";
import WallSurface from "../Canvas/WallSurface";
import IconAction from "../common/IconAction";
import Screen from "../common/Screen";
import BarHeader from "../Header/BarHeader";
import { navigateBack } from "../Shell/navigation";

export default function WallBoard({ wall: { id, name, items } }) {
  const database = useDatabase();
  const requestStampIds = useStampPicker();
  const { shareWall } = usePictureSharing();
  const { showMenu } = useNamedRecordActions("wall");
  const { canUndo, runEdit, undoLastEdit } = useUndoHistory();
  const editor = useCanvasEditor("wallItem", items, runEdit);
  const isEmpty = items.length === 0;
  useDisabledBackSwipe();

  function addStamps() {
    runEdit(async () => {
      const stampIds = await requestStampIds();
      return stampIds && addStampsToWall(database, id, stampIds);
    });
  }

  function scatterStamps() {
    editor.selectElement(null);
    runEdit(() => scatterWall(database, id));
  }

  function renderCanvas(width) {
    return (
      <EditableCanvas
        editor={editor}
        canvas={WALL_CANVAS}
        surface={WallSurface}
        width={width}
        stampRatio={calculateWallStampRatio(items.length)}
      >
        {isEmpty && (
          <CanvasHint
            icon={PinIcon}
            title="A bare wall"
            message="Add a few stamps, then slide and tilt them with your fingers."
            canvasWidth={width}
          />
        )}
      </EditableCanvas>
    );
  }

  const header = (
    <BarHeader title={name}>
      <IconAction
        icon={ShareIcon}
        label="Share wall"
        disabled={isEmpty}
        onPress={() => shareWall(id)}
      />
      <IconAction
        icon={EllipsisIcon}
        label="Wall options"
        onPress={() => showMenu(id, name, { runEdit, onDeleted: navigateBack })}
      />
    </BarHeader>
  );

  return (
    <Screen header={header}>
      <CanvasStage canvas={WALL_CANVAS} renderCanvas={renderCanvas} style={styles.stage} />
      <CanvasToolbar
        actions={[
          { label: "Add stamp", icon: PlusIcon, onPress: addStamps },
          { label: "Scatter", icon: ShuffleIcon, disabled: isEmpty, onPress: scatterStamps }
        ]}
        editor={editor}
        canUndo={canUndo}
        onUndo={undoLastEdit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: 12, marginTop: 4 }
});
