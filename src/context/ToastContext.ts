import type { TFunction } from 'i18next';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastContent {
  title: string;
  message?: string;
  tone?: 'neutral' | 'success' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
}

/** Shows a toast in place of the current one. */
type ShowToast = (toast: ToastContent) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function createSaveFailureToast(t: TFunction): ToastContent {
  return {
    tone: 'error',
    title: t('common.saveFailed.title'),
    message: t('common.saveFailed.message'),
  };
}
