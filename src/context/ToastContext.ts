import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);
ToastContext.displayName = 'ToastContext';

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
