import { createStore } from "zustand";

interface Toast {
  message: string;
  onUndo?: () => void;
}

interface ToastState {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Hides the toast if it offers Undo. */
  withdrawUndo: () => void;
}

export function createToastStore() {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
    withdrawUndo: () => set((state) => (state.toast?.onUndo ? { toast: null } : state)),
  }));
}
