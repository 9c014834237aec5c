import { createStore, type StoreApi } from 'zustand';

export type ToastKind = 'audioUnavailable' | 'saveFailed' | 'progressReset';

interface ToastState {
  /** A new object for each call of `showToast`, so that a repeated toast restarts its timer. */
  toast: { kind: ToastKind } | null;
  showToast: (kind: ToastKind) => void;
  hideToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore((set) => ({
    toast: null,
    showToast: (kind) => set({ toast: { kind } }),
    hideToast: () => set({ toast: null }),
  }));
}
