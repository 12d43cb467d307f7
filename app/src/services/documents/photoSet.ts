import type { DocumentPhoto } from '@/platform/documentPhoto';
import { shrinkJpeg } from '@/platform/shrinkJpeg';

const PHOTO_WAIT_MS = 10_000;
const ASK_AGAIN_MS = 1000;
/** Leaves room under 1 MB for the fonts and the text. Past 30 photos and a logo, the file grows with their number. */
const PHOTO_BYTES = 850_000;
const BUDGETED_PHOTOS = 31;
/** The long edge and the quality to try, in turn. 320 px is 310 dots an inch on the page. */
const STEPS = [
  [320, 0.72],
  [280, 0.55],
  [220, 0.45],
  [160, 0.35],
] as const;
const REMEMBERED_PHOTOS = 200;

/** The part of the store that is needed. */
interface PhotoSource {
  photos: { forDocument(path: string): Promise<DocumentPhoto | null> };
  status(): { offline: boolean };
}

/** Stored photos never change, so those that were shrunk for a preview serve the PDF too. They go with their store. */
const remembered = new WeakMap<PhotoSource, Map<string, DocumentPhoto>>();

export interface PhotoProgress {
  done: number;
  total: number;
}

async function withinBudget(thumb: DocumentPhoto, budget: number): Promise<DocumentPhoto> {
  let jpeg = thumb;
  for (const [edge, quality] of STEPS) {
    if (jpeg.bytes > budget) jpeg = await shrinkJpeg(thumb, edge, quality);
  }
  return jpeg;
}

/** Small JPEGs by path: those that could be had within ten seconds. Offline, nothing is waited for. */
export async function gatherPhotos(
  paths: readonly string[],
  source: PhotoSource,
  onProgress: (progress: PhotoProgress) => void,
): Promise<Map<string, DocumentPhoto>> {
  const budget = PHOTO_BYTES / Math.min(paths.length, BUDGETED_PHOTOS);
  const known = remembered.get(source) ?? new Map<string, DocumentPhoto>();
  const thumbs = new Map<string, DocumentPhoto>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waiting = true;

  async function fetchThumb(path: string): Promise<void> {
    let thumb = known.get(path) ?? (await source.photos.forDocument(path));
    // A colleague's photo may still be on its way to the server.
    while (!thumb && waiting && !source.status().offline) {
      await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_MS));
      thumb = await source.photos.forDocument(path);
    }
    if (!thumb || !waiting) return;
    thumbs.set(path, thumb);
    onProgress({ done: thumbs.size, total: paths.length });
  }

  onProgress({ done: 0, total: paths.length });
  await Promise.race([
    Promise.allSettled(paths.map(fetchThumb)),
    new Promise((resolve) => (timer = setTimeout(resolve, PHOTO_WAIT_MS))),
  ]);
  waiting = false;
  clearTimeout(timer);
  const fitted = await Promise.allSettled(
    [...thumbs].map(async ([path, thumb]) => [path, await withinBudget(thumb, budget)] as const),
  );
  const photos = new Map(fitted.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])));
  const shrunk = [...photos].filter(([path, photo]) => photo !== thumbs.get(path));
  remembered.set(source, new Map([...known, ...shrunk].slice(-REMEMBERED_PHOTOS)));
  return photos;
}
