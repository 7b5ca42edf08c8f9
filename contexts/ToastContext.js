import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import Toast from "../components/common/Toast";

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, action) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, action });
  }, []);

  useEffect(() => {
    const timeout = toast && setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Toast message={toast.message} action={toast.action} onDismiss={() => setToast(null)} />
      )}
    </ToastContext>
  );
}

/** Returns `showToast(message, action)`. The optional `action` is { label, onPress }. */
export function useToast() {
  return useContext(ToastContext);
}
