import type { EmbeddedFace } from './faces';

/** One page being copied. The PDF is scaled and moved so that its coordinates are those of the browser's view. */
export interface Sheet {
  pdf: PDFKit.PDFDocument;
  view: Window;
  faces: EmbeddedFace[];
  /** By `src`. */
  pictures: ReadonlyMap<string, PDFKit.Mixins.ImageSrc>;
}
