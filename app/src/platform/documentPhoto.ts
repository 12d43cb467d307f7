/** A JPEG as a document shows it. */
export interface DocumentPhoto {
  /** For an `<img>`. A phone's printer can load nothing, so there it holds the bytes. */
  src: string;
  bytes: number;
  /** On the web, where loading `src` costs more than reading this. */
  file?: Blob;
}

export function bytesInBase64(base64: string): number {
  return (base64.length * 3) / 4;
}

export function inlinePhoto(base64: string): DocumentPhoto {
  return { src: `data:image/jpeg;base64,${base64}`, bytes: bytesInBase64(base64) };
}
