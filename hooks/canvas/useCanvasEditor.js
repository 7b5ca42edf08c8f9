import { useIsFocused } from "expo-router";
import { useState } from "react";
import { MAX_PAGE_TEXT_LENGTH } from "../../constants/limits";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useEntitlement } from "../../contexts/EntitlementContext";
import { calculateFrontZ, removeElement, updateElement } from "../../db/canvasElements";
import { constrainTextY } from "../../utils/canvas/canvasGeometry";
import { useHardwareBack } from "../useHardwareBack";

export const CAPTION_PROMPT = {
  label: "Caption",
  placeholder: "Low tide, no plans.",
  maxLength: MAX_PAGE_TEXT_LENGTH,
  isMultiline: true
};

/**
 * The selection and the element edits of one wall or page. `type` is "wallItem" or "pageElement",
 * and `runEdit` comes from `useUndoHistory`.
 */
export function useCanvasEditor(type, elements, runEdit) {
  const database = useDatabase();
  const { requestText } = useDialogs();
  const { isEntitled } = useEntitlement();
  const [selectedId, setSelectedId] = useState(null);
  const selectedElement = isEntitled ? elements.find(({ id }) => id === selectedId) : undefined;

  useHardwareBack(useIsFocused() && selectedElement !== undefined, () => setSelectedId(null));

  const changeElement = (id, changes) => runEdit(() => updateElement(database, type, id, changes));

  return {
    elements,
    isEditable: isEntitled,
    selectedElement,
    selectElement: setSelectedId,
    changeElement,
    canBringToFront: selectedElement !== undefined && selectedElement !== elements.at(-1),
    bringToFront: (id) => changeElement(id, { z: calculateFrontZ(elements) }),
    removeElement: (id) => runEdit(() => removeElement(database, type, id)),
    editText: ({ id, text: initialValue, y, scale }) =>
      runEdit(async () => {
        const text = await requestText({ ...CAPTION_PROMPT, title: "Edit caption", initialValue });
        return (
          text && updateElement(database, type, id, { text, y: constrainTextY({ text, y, scale }) })
        );
      })
  };
}
