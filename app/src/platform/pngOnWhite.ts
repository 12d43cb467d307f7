// Later versions of fast-png need a Latin-1 TextDecoder as they load, which Expo lacks.
import { decode, encode } from 'fast-png';

/** The PNG laid on white, or null if nothing shows through it. It must have no palette. */
export function pngOnWhite(png: Uint8Array): Uint8Array | null {
  const { width, height, depth, channels, data } = decode(png);
  const hasAlpha = channels % 2 === 0;
  if (!hasAlpha) return null;

  const full = 2 ** depth - 1;
  let changed = false;
  for (let alpha = channels - 1; alpha < data.length; alpha += channels) {
    const cover = data[alpha]! / full;
    if (cover === 1) continue;
    for (let at = alpha - channels + 1; at < alpha; at++) data[at] = Math.round(full - (full - data[at]!) * cover);
    data[alpha] = full;
    changed = true;
  }
  return changed ? encode({ width, height, depth, channels, data }, { zlib: { level: 0 } }) : null;
}
