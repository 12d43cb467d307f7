import type { DocumentPhoto } from '../documentPhoto';
import type { Sheet } from './sheet';

/** Loading pictures would take the browser longer than laying the pages out. Text cannot match, since its quotes are escaped. */
export function withoutSources(html: string): string {
  return html.replaceAll(' src="', ' data-src="');
}

/** Loads the few that take their size from their file. */
export async function sizePictures({ images }: Document): Promise<void> {
  const unsized = [...images].filter((image) => image.clientWidth === 0);
  await Promise.allSettled(unsized.map((image) => Object.assign(image, { src: image.dataset.src }).decode()));
}

/** Each JPEG goes into the PDF as it is, once however often it is shown. A damaged one is left out. */
export async function openPictures(pdf: PDFKit.PDFDocument, photos: readonly DocumentPhoto[]): Promise<Sheet['pictures']> {
  const opened = await Promise.allSettled(
    photos.map(async ({ src, file }) => [src, pdf.openImage(await (file as Blob).arrayBuffer())] as const),
  );
  return new Map(opened.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])));
}
