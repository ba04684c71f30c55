import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastContext, type ToastContent } from '../../context/ToastContext';
import { durations } from '../../theme';
import { Toast } from './Toast';

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent>();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action ? durations.toastWithAction : durations.toast,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <Toast toast={toast} onDismiss={() => setToast(undefined)} />
    </ToastContext>
  );
}
