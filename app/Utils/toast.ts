import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { splitAtLength } from './text';

const MESSAGE_DURATION_MS = 4000;
const MAX_NAME_LENGTH = 40;

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

/** `toasts` is ordered oldest first. */
export const toastStore = createStore<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let nextId = 0;

export function dismissToast(id: number): void {
  toastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

export function clearToasts(): void {
  toastStore.setState({ toasts: [] });
}

/** A toast with an `action` is never replaced, and its timeout runs only while it is visible. */
export function showToast(message: string, action?: ToastAction): void {
  const id = nextId++;
  const otherToasts = toastStore
    .getState()
    .toasts.filter((toast) => toast.action || toast.message !== message);
  toastStore.setState({ toasts: [...otherToasts, { id, message, action }] });
  AccessibilityInfo.announceForAccessibility(message);
  if (!action) setTimeout(() => dismissToast(id), MESSAGE_DURATION_MS);
}

/** Shortens user text to one line of a toast. */
export function abbreviateName(name: string): string {
  const { head, tail } = splitAtLength(name.replace(/\s+/g, ' '), MAX_NAME_LENGTH);
  return tail === '' ? head : `${head}…`;
}
