// What pdfkit has and its published types lack.

declare module 'pdfkit/output' {
  export function toBytes(document: PDFKit.PDFDocument): Promise<Uint8Array<ArrayBuffer>>;
}

declare namespace PDFKit {
  interface PDFDocument {
    openImage(bytes: ArrayBuffer): Mixins.ImageSrc;
  }
}
