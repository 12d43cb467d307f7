import type { ShareText } from './shareText.types';

export const shareText: ShareText =
  'share' in navigator
    ? (text) => navigator.share({ text }).catch((error: DOMException) => error.name === 'AbortError' || Promise.reject(error))
    : null;
