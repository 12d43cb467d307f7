import { randomUUID } from 'node:crypto';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { BrowserContextOptions } from 'playwright-core';
import { toBuffer } from 'qrcode';
import sharp from 'sharp';
import { afterAll, beforeEach } from 'vitest';
import { PHONE } from './browser';

const FRAME = { width: 640, height: 480 };
const NO_COLOUR = Buffer.alloc((FRAME.width * FRAME.height) / 2, 128);

export const PHONE_WITH_CAMERA: BrowserContextOptions = { ...PHONE, permissions: ['camera'] };

/** Chromium reads what to show each time that the camera opens. */
export interface FakeCamera {
  /** For `setUpShowroom`. */
  chromiumArgs: string[];
  showPicture(picture: Buffer): Promise<void>;
  showCode(payload: string): Promise<void>;
}

/** A camera for one test file. Each test starts with a blank wall in view. */
export function setUpFakeCamera(): FakeCamera {
  const file = join(tmpdir(), `quotation-camera-${randomUUID()}.y4m`);
  function showGreys(greys: Buffer): void {
    const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
    writeFileSync(`${file}.next`, Buffer.concat([Buffer.from(header), greys, NO_COLOUR]));
    renameSync(`${file}.next`, file);
  }
  async function showPicture(picture: Buffer): Promise<void> {
    const framed = sharp(picture).resize({ ...FRAME, fit: 'contain', background: 'white' });
    showGreys(await framed.removeAlpha().greyscale().raw().toBuffer());
  }
  beforeEach(() => showGreys(Buffer.alloc(FRAME.width * FRAME.height, 200)));
  afterAll(() => rmSync(file, { force: true }));
  return {
    chromiumArgs: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    showPicture,
    showCode: async (payload) => showPicture(await toBuffer(payload, { margin: 16, scale: 8 })),
  };
}
