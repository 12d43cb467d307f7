import { toByteArray } from 'base64-js';
import type { ShrinkJpeg } from './shrinkJpeg.types';

export const shrinkJpeg: ShrinkJpeg = async (base64, edge, quality) => {
  const bitmap = await createImageBitmap(new Blob([new Uint8Array(toByteArray(base64))]));
  const scale = Math.min(1, edge / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(bitmap.width * scale),
    height: Math.ceil(bitmap.height * scale),
  });
  const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.toDataURL('image/jpeg', quality).replace(/^.*?,/, '');
};
