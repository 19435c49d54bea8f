import { create } from 'zustand';

import { describeError, reportUnexpectedError } from '@/lib/describeError';
import { i18n } from '@/locales/i18n';

export interface Toast {
  tone: 'success' | 'warning' | 'danger';
  title?: string;
  message: string;
  onPress?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showSuccessToast(message: string): void {
  showToast({ tone: 'success', message });
}

/** For a failed action that has no form to show its error in. */
export function showErrorToast(error: unknown): void {
  reportUnexpectedError(error);
  showToast({ tone: 'danger', message: describeError(error, i18n.t) });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
