/** Base64 in and out. The long edge becomes at most `edge` pixels; `quality` runs from 0 to 1. */
export type ShrinkJpeg = (base64: string, edge: number, quality: number) => Promise<string>;
