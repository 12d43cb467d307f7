import type { EmbeddedFace } from './faces';

/** One page being copied. The PDF is scaled and moved so that its coordinates are those of the browser's view. */
export interface Sheet {
  pdf: PDFKit.PDFDocument;
  view: Window;
  faces: EmbeddedFace[];
}

export interface Paint {
  rgb: [red: number, green: number, blue: number];
  alpha: number;
}

/** Reads a computed colour. Null for `none` and for one that is wholly transparent. */
export function paintOf(color: string): Paint | null {
  const [red, green = 0, blue = 0, alpha = 1] = color.match(/[\d.]+/g)?.map(Number) ?? [];
  return red === undefined || alpha === 0 ? null : { rgb: [red, green, blue], alpha };
}
