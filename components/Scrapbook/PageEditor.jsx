import { router } from "expo-router";
import BookOpenIcon from "lucide-react-native/icons/book-open";
import SignatureIcon from "lucide-react-native/icons/signature";
import StampIcon from "lucide-react-native/icons/stamp";
import TypeIcon from "lucide-react-native/icons/type";
import { StyleSheet } from "react-native";
import { GUTTERS } from "../../constants/theme";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useDialogs } from "../../contexts/DialogContext";
import {
  addSignatureToPage,
  addStampsToPage,
  addTextToPage,
  listPageElements
} from "../../db/pages";
import { getSignatureStrokes } from "../../db/signature";
import { useStampPicker } from "../../hooks/browse/useStampPicker";
import { CAPTION_PROMPT, useCanvasEditor } from "../../hooks/canvas/useCanvasEditor";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { PAGE_CANVAS, PAGE_STAMP_RATIO } from "../../utils/canvas/canvasGeometry";
import CanvasHint from "../Canvas/CanvasHint";
import CanvasStage from "../Canvas/CanvasStage";
import CanvasToolbar from "../Canvas/CanvasToolbar";
import EditableCanvas from "../Canvas/EditableCanvas";
import PageSurface from "../Canvas/PageSurface";
import PageStrip from "./PageStrip";

const NO_ELEMENTS = [];

/** The open page of a scrapbook, with the page strip and the toolbar. See `useScrapbookPages`. */
export default function PageEditor({ pages }) {
  const { pageId, runEdit } = pages;
  const database = useDatabase();
  const { requestText } = useDialogs();
  const requestStampIds = useStampPicker();
  const elements = useLiveQuery(listPageElements, pageId);
  const signatureStrokes = useLiveQuery(getSignatureStrokes);
  const editor = useCanvasEditor("pageElement", elements ?? NO_ELEMENTS, runEdit);

  async function addStamps() {
    const stampIds = await requestStampIds();
    return stampIds && addStampsToPage(database, pageId, stampIds);
  }

  async function addCaption() {
    const text = await requestText({
      ...CAPTION_PROMPT,
      title: "New caption",
      submitLabel: "Add caption"
    });
    return text && addTextToPage(database, pageId, text);
  }

  function addSignature() {
    if (signatureStrokes === null) {
      router.navigate("/redraw-signature");
      return undefined;
    }
    return addSignatureToPage(database, pageId);
  }

  function renderCanvas(width) {
    return (
      <EditableCanvas
        editor={editor}
        canvas={PAGE_CANVAS}
        surface={PageSurface}
        width={width}
        stampRatio={PAGE_STAMP_RATIO}
        signatureStrokes={signatureStrokes}
        onSwipe={pages.turnPage}
      >
        {elements?.length === 0 && (
          <CanvasHint
            icon={BookOpenIcon}
            title="A fresh page"
            message="Add a stamp, a few words or your mark."
            canvasWidth={width}
          />
        )}
      </EditableCanvas>
    );
  }

  return (
    <>
      <CanvasStage canvas={PAGE_CANVAS} renderCanvas={renderCanvas} style={styles.stage} />
      <PageStrip
        pageIds={pages.pageIds}
        currentPageId={pageId}
        signatureStrokes={signatureStrokes}
        onOpen={pages.openPage}
        onMove={pages.reorderPage}
        onAdd={pages.appendPage}
      />
      <CanvasToolbar
        actions={[
          { label: "Stamp", icon: StampIcon, onPress: () => runEdit(addStamps) },
          { label: "Caption", icon: TypeIcon, onPress: () => runEdit(addCaption) },
          { label: "My mark", icon: SignatureIcon, onPress: () => runEdit(addSignature) }
        ]}
        editor={editor}
        canUndo={pages.canUndo}
        onUndo={pages.undoEdit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: GUTTERS.card, marginTop: 4 }
});
