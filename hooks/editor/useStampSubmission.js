import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useDialogs } from "../../contexts/DialogContext";
import { useWriteGuard } from "../useWriteGuard";

/**
 * Saves a stamp form once, and asks with `discardPrompt` before Close, Android's Back or the iOS back
 * swipe drops unsaved changes. `onSave()` resolves to a result, or to null if the user cancelled;
 * `onSaved(result)` then leaves the screen.
 */
export function useStampSubmission({ hasUnsavedChanges, discardPrompt, onSave, onSaved }) {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const { requestConfirmation } = useDialogs();
  const [state, setState] = useState({ status: "editing" });
  // Two taps can arrive before the next render.
  const isSubmittingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges && state.status !== "saved", async ({ data }) => {
    if (isSubmittingRef.current) {
      return;
    }
    Keyboard.dismiss();
    const shouldDiscard = await requestConfirmation({
      ...discardPrompt,
      icon: Trash2Icon,
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    }
  });

  // Navigation waits for the render that disables the guard.
  const leaveScreen = useEffectEvent(onSaved);
  useEffect(() => {
    if (state.status === "saved") {
      leaveScreen(state.result);
    }
  }, [state]);

  async function saveForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    Keyboard.dismiss();
    setState({ status: "saving" });
    try {
      const result = await onSave();
      isSubmittingRef.current = result !== null;
      setState({ status: result === null ? "editing" : "saved", result });
    } catch (error) {
      console.warn("Saving a stamp failed:", error);
      isSubmittingRef.current = false;
      setState({ status: "failed" });
    }
  }

  return { status: state.status, submitForm: () => guardWrite(saveForm) };
}
