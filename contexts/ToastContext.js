import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import Toast from "../components/common/Toast";

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message) => {
    AccessibilityInfo.announceForAccessibility(message);
    // A new object restarts the timeout when the same message is shown twice.
    setToast({ message });
  }, []);

  useEffect(() => {
    const timeout = toast && setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}

/** Returns `showToast(message)`. */
export function useToast() {
  return useContext(ToastContext);
}
