import { openHiddenFrame, type HiddenFrame } from './hiddenFrame';
import type { PrintHtml } from './print.types';

let printed: HiddenFrame | undefined;

export const printHtml: PrintHtml = async (html) => {
  // Phone browsers go on reading the frame after `print` returns, so it stays until the next print.
  printed?.remove();
  printed = await openHiddenFrame(html);
  printed.view.print();
};
