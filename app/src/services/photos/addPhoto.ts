import { LIMITS } from '@quotation/domain/limits';
import { SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';
import { bytesInBase64 } from '@/platform/documentPhoto';
import { pictureTools } from '@/platform/pictures';
import type { Picture } from '@/platform/pictures.types';
import type { PhotoLibrary } from '../sync/types';

/** Even pure noise fits at the last of these. */
const QUALITIES = [0.85, 0.7, 0.5, 0.3, 0.1];

export class NotAPicture extends Error {}

function fitted(context: ImageManipulatorContext, size: Omit<Picture, 'uri'>, edge: number): Promise<ImageRef> {
  const scale = edge / Math.max(size.width, size.height);
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  if (scale < 1) context.resize({ width: scaled(size.width), height: scaled(size.height) });
  return context.renderAsync();
}

async function jpegWithinLimit(image: ImageRef): Promise<string> {
  for (const compress of QUALITIES) {
    const { uri, base64 = '' } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (bytesInBase64(base64) <= LIMITS.photoBytes) return uri;
    pictureTools.discard(uri);
  }
  throw new Error('This picture cannot be made smaller than 1 MB');
}

/** Keeps a picture as an upright JPEG within the limits, queues its upload, and gives its path. */
export async function addPhoto(library: PhotoLibrary, picture: Picture): Promise<string> {
  const { context, ...size } = await pictureTools.open(picture).catch(() => Promise.reject(new NotAPicture()));
  const full = await fitted(context, size, LIMITS.photoEdge);
  const fullUri = await jpegWithinLimit(full);
  const thumbUri = await jpegWithinLimit(await fitted(context, full, LIMITS.thumbEdge));
  try {
    return await library.add({ fullUri, thumbUri });
  } finally {
    [picture.uri, fullUri, thumbUri].forEach(pictureTools.discard);
  }
}
