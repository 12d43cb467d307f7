import type { DocumentPhoto } from './documentPhoto';

/** The long edge becomes at most `edge` pixels; `quality` runs from 0 to 1. */
export type ShrinkJpeg = (photo: DocumentPhoto, edge: number, quality: number) => Promise<DocumentPhoto>;
