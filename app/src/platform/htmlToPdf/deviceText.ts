import type { Sheet } from './sheet';

/** About 380 dots an inch. */
const SCALE = 4;
/** No font has this, so it draws as the device's empty box. */
const NO_SUCH_CHARACTER = '\u{10FFFF}';

function contextFor(width: number, height: number, style: CSSStyleDeclaration, view: Window): CanvasRenderingContext2D {
  const canvas = Object.assign(view.document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  context.font = `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
  context.fillStyle = style.color;
  return context;
}

/** Puts a question mark for each character that no font on this device can draw. */
function drawable(text: string, style: CSSStyleDeclaration, view: Window): string {
  const context = contextFor(32, 32, style, view);
  const inkOf = (character: string): string => {
    context.clearRect(0, 0, 32, 32);
    context.fillText(character, 4, 24);
    return new Uint32Array(context.getImageData(0, 0, 32, 32).data.buffer).join();
  };
  const emptyBox = inkOf(NO_SUCH_CHARACTER);
  return text.replace(/[^\0-~\p{Cf}\p{Variation_Selector}]/gu, (character) => (inkOf(character) === emptyBox ? '?' : character));
}

/** A page cannot read the device's font files, so text in a script that we ship no font for goes in as a picture. */
export function paintDeviceText(
  { pdf, view }: Sheet,
  text: string,
  box: DOMRect,
  baseline: number,
  style: CSSStyleDeclaration,
): void {
  const margin = Math.ceil(box.height / 4);
  const [width, height] = [Math.ceil(box.width) + 2 * margin, Math.ceil(box.height) + 2 * margin];
  const context = contextFor(width * SCALE, height * SCALE, style, view);
  context.scale(SCALE, SCALE);
  context.fillText(drawable(text, style, view), margin, margin + baseline - box.y, box.width);
  pdf.image(context.canvas.toDataURL(), box.x - margin, box.y - margin, { width, height });
}
