import { useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useCanvasGesture } from "../../hooks/canvas/useCanvasGesture";
import { applyPoseAction, describePose } from "../../utils/canvas/canvasAccessibility";
import { getElementSize } from "../../utils/canvas/canvasGeometry";
import { getSwipeDirection } from "../../utils/canvas/canvasGesture";
import CanvasElement from "./CanvasElement";
import SelectionFrame from "./SelectionFrame";

/**
 * The elements of `editor` (from `useCanvasEditor`) on a `Surface`, with gestures, selection and
 * screen reader actions. `children` are drawn on the surface behind the elements.
 */
export default function EditableCanvas({
  editor,
  canvas,
  surface: Surface,
  width,
  stampRatio,
  signatureStrokes,
  onSwipe,
  children
}) {
  const { elements, selectedElement, isEditable } = editor;
  const [textSizes, setTextSizes] = useState({});
  const getSize = ({ id, kind }) => textSizes[id] ?? getElementSize(kind, stampRatio);
  const viewport = { canvas, width, height: width / canvas.aspectRatio, isEditable };
  const scene = {
    ...viewport,
    selectedId: selectedElement?.id ?? null,
    targets: elements.map((element) => ({ id: element.id, size: getSize(element) }))
  };

  function handleGestureEnd(gesture, pose) {
    const elementId = gesture.target?.id ?? null;
    const swipeDirection = getSwipeDirection(gesture);
    editor.selectElement(elementId);
    if (elementId && gesture.hasMoved) {
      // A read-only canvas has no `pose`, and the write guard opens the Paywall.
      return editor.changeElement(elementId, pose);
    }
    if (swipeDirection !== 0) {
      onSwipe?.(swipeDirection);
    } else if (elementId === scene.selectedId && selectedElement?.text && !gesture.isUsingHandle) {
      editor.editText(selectedElement);
    }
    return undefined;
  }

  async function runAction(element, actionName) {
    const runCommand = {
      activate: () => editor.selectElement(element.id),
      bringToFront: () => editor.bringToFront(element.id),
      editText: () => editor.editText(element),
      remove: () => editor.removeElement(element.id)
    }[actionName];
    if (runCommand) {
      runCommand();
      return;
    }
    const pose = applyPoseAction(element, actionName, canvas);
    if (await editor.changeElement(element.id, pose)) {
      AccessibilityInfo.announceForAccessibility(describePose(pose));
    }
  }

  const { recognizer, motion } = useCanvasGesture(elements, scene, handleGestureEnd);

  return (
    <View>
      <GestureDetector gesture={recognizer}>
        <View collapsable={false} testID="canvas">
          <Surface width={width}>
            {children}
            {elements.map((element) => (
              <CanvasElement
                key={element.id}
                element={element}
                size={getSize(element)}
                viewport={viewport}
                motion={motion}
                signatureStrokes={signatureStrokes}
                onTextMeasure={(size) =>
                  setTextSizes((sizes) => ({ ...sizes, [element.id]: size }))
                }
                onAction={(actionName) => runAction(element, actionName)}
              />
            ))}
          </Surface>
        </View>
      </GestureDetector>
      {selectedElement && (
        <SelectionFrame
          key={selectedElement.id}
          element={selectedElement}
          size={getSize(selectedElement)}
          viewport={viewport}
          motion={motion}
          onAction={(actionName) => runAction(selectedElement, actionName)}
        />
      )}
    </View>
  );
}
