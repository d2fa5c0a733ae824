import { create } from 'zustand';

import { formatError } from '../i18n/formatFailure';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

export const showToast = (message: string, action?: Toast['action']): void =>
  useToastStore.setState({ toast: { message, action } });

export const showErrorToast = (error: unknown): void =>
  showToast(formatError(error));

export const hideToast = (): void => useToastStore.setState({ toast: null });
