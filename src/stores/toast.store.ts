import { create } from 'zustand';

export interface Toast {
  tone: 'success' | 'info' | 'error';
  /** Translated text. */
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

export const showToast = (tone: Toast['tone'], message: string): void =>
  useToastStore.setState({ toast: { tone, message } });

export const dismissToast = (): void => useToastStore.setState({ toast: null });
