import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { playHaptic } from './haptics';

interface ToastOptions {
  type: 'success' | 'error' | 'info';
  title: string;
  message?: string;
}

let activeToast: ToastShowParams | null = null;

export function showToast({ type, title, message }: ToastOptions): void {
  activeToast = { type, text1: title, text2: message };
  Toast.show(activeToast);
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  if (type !== 'info') playHaptic(type);
}

export function clearActiveToast(): void {
  activeToast = null;
}

/** Shows the unexpired toast again, for when the host that drew it is removed. */
export function restoreActiveToast(): void {
  if (activeToast) Toast.show(activeToast);
}
