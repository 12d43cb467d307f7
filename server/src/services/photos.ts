import { invalid } from '@quotation/domain/errors';
import { LIMITS } from '@quotation/domain/limits';
import sharp from 'sharp';
import { THUMB_ENDING } from '../db/photoStore';
import type { Backend } from './backend';
import { present } from './refusals';

export type PhotoSize = 'full' | 'thumb';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const QUALITIES = [88, 70, 50, 25];
const THUMB_QUALITY = 78;

// Each photo is decoded once, so a cache would only hold memory.
sharp.cache(false);

function fileName(path: string, size: PhotoSize): string {
  return size === 'thumb' ? path.replace(/\.jpg$/, THUMB_ENDING) : path;
}

function unreadable(): never {
  throw invalid('file', 'The file is not a JPEG picture, or it is damaged');
}

function upright(jpeg: Buffer): ReturnType<typeof sharp> {
  return sharp(jpeg, { autoOrient: true, failOn: 'error' });
}

function thumbOf(jpeg: Buffer): Promise<Buffer> {
  const edge = LIMITS.thumbEdge;
  const resized = upright(jpeg).resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
  return resized.jpeg({ quality: THUMB_QUALITY }).toBuffer().catch(unreadable);
}

async function withoutMetadata(jpeg: Buffer): Promise<Buffer> {
  let encoded = jpeg;
  for (const quality of QUALITIES) {
    encoded = await upright(jpeg).jpeg({ quality }).toBuffer().catch(unreadable);
    if (encoded.length <= LIMITS.photoBytes) break;
  }
  return encoded;
}

/** A JPEG within the limits and with no place for a location. One that is already so keeps its bytes. */
async function checkedPhoto(upload: Buffer): Promise<Buffer> {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) unreadable();
  const { width, height, exif, xmp, iptc } = await sharp(upload, { limitInputPixels: false }).metadata().catch(unreadable);
  if (Math.max(width, height) > LIMITS.photoEdge) {
    throw invalid('file', `A photo can be at most ${LIMITS.photoEdge} px on its long edge, and this one is ${width} × ${height}`);
  }
  return exif || xmp || iptc ? withoutMetadata(upload) : upload;
}

/** A stored photo never changes: another upload under its id leaves it as it is. */
export async function storePhoto({ photos }: Backend, shopId: string, id: string, upload: Buffer): Promise<string> {
  const path = `${id}.jpg`;
  const photo = await checkedPhoto(upload);
  const thumb = await thumbOf(photo);
  await photos.add(shopId, path, photo);
  const kept = present(await photos.read(shopId, path));
  await photos.add(shopId, fileName(path, 'thumb'), kept.equals(photo) ? thumb : await thumbOf(kept));
  return path;
}

export async function readPhoto({ photos }: Backend, shopId: string, path: string, size: PhotoSize): Promise<Buffer> {
  return present(await photos.read(shopId, fileName(path, size)));
}
