import { createContext, useContext, useMemo, useRef, useState } from "react";
import ConfirmationDialog from "../components/Modal/ConfirmationDialog";
import TextPromptSheet from "../components/Modal/TextPromptSheet";
import { useAppLock } from "./AppLockContext";

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
  const { waitUntilUnlocked } = useAppLock();
  const [dialog, setDialog] = useState(null);
  const isOpenRef = useRef(false);
  const nextKeyRef = useRef(0);

  const dialogs = useMemo(() => {
    async function openDialog(Component, props, cancelResult) {
      // A request made while a dialog is open (a double tap) resolves as cancelled.
      if (isOpenRef.current) {
        return cancelResult;
      }
      isOpenRef.current = true;
      // On Android, the modal that opened last is on top, even of the lock screen.
      await waitUntilUnlocked();
      return new Promise((resolve) => {
        function onClosed(result) {
          isOpenRef.current = false;
          setDialog(null);
          resolve(result);
        }
        // One render can close a dialog and open the next, which must not inherit its state.
        setDialog({ Component, key: nextKeyRef.current++, props: { ...props, onClosed } });
      });
    }
    return {
      openDialog,
      requestConfirmation: (props) => openDialog(ConfirmationDialog, props, false),
      requestText: (props) => openDialog(TextPromptSheet, props, null)
    };
  }, [waitUntilUnlocked]);

  return (
    <DialogContext value={dialogs}>
      {children}
      {dialog && <dialog.Component key={dialog.key} {...dialog.props} />}
    </DialogContext>
  );
}

/**
 * Returns `requestConfirmation(props)`, which resolves to a boolean, and `requestText(props)`,
 * which resolves to the text or null; see ConfirmationDialog and TextPromptSheet for the props.
 * `openDialog(Component, props, cancelResult)` does the same for any component with `onClosed`.
 * All resolve after the dialog has closed, because iOS presents only one modal at a time.
 */
export function useDialogs() {
  return useContext(DialogContext);
}
