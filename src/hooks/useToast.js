import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '../components/Toast';

const TOAST_DURATION_MS = 8000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleAction() {
    toast.onAction();
    setToast(null);
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Toast message={toast.message} actionLabel={toast.actionLabel} onAction={handleAction} />
      )}
    </ToastContext>
  );
}

/** Returns `showToast({ message, actionLabel, onAction })`. A new toast replaces the current one. */
export function useToast() {
  return useContext(ToastContext);
}
