import { toByteArray } from 'base64-js';
import { inlinePhoto } from './documentPhoto';
import type { ShrinkJpeg } from './shrinkJpeg.types';

export const shrinkJpeg: ShrinkJpeg = async ({ file }, edge, quality) => {
  const bitmap = await createImageBitmap(file as Blob);
  const scale = Math.min(1, edge / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(bitmap.width * scale),
    height: Math.ceil(bitmap.height * scale),
  });
  const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  // The quick filter skips no pixel down to half the size.
  context.imageSmoothingQuality = scale < 0.5 ? 'medium' : 'low';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  // toBlob would wait for the page to be idle.
  const base64 = canvas.toDataURL('image/jpeg', quality).replace(/^.*?,/, '');
  return { ...inlinePhoto(base64), file: new Blob([new Uint8Array(toByteArray(base64))]) };
};
