import { BarcodeDetector, prepareZXingModule, purgeZXingModule } from 'barcode-detector/ponyfill';
import wasmAddress from 'zxing-wasm/reader/zxing_reader.wasm';

// Reached only through the import() in CameraFeed.web.tsx, which keeps it out of the first download.

/** Left alone, the decoder fetches its WebAssembly from a CDN. */
const overrides = { locateFile: (): string => wasmAddress };

export type ReadCode = (video: HTMLVideoElement) => Promise<string | undefined>;

/** Of several codes in view, the reader gives the one nearest the middle. */
export async function openDecoder(): Promise<ReadCode> {
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    // A failed download would be remembered.
    purgeZXingModule();
    throw error;
  });
  const detector = new BarcodeDetector({ formats: ['qr_code'] });
  return async (video) => {
    const offCentre = ({ x, y, width, height }: DOMRectReadOnly): number =>
      Math.hypot(x + (width - video.videoWidth) / 2, y + (height - video.videoHeight) / 2);
    const codes = await detector.detect(video);
    return codes.sort((a, b) => offCentre(a.boundingBox) - offCentre(b.boundingBox))[0]?.rawValue;
  };
}
