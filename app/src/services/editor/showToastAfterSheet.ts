import { showToast, type ToastOptions } from '@/services/prompts';

/** A sheet that is closing would take the toast with it. */
export function showToastAfterSheet(message: string, options?: ToastOptions): void {
  setTimeout(() => showToast(message, options));
}
