import { openHiddenFrame, type HiddenFrame } from './hiddenFrame';
import type { ForgetPrinted, PrintHtml } from './print.types';

let printed: HiddenFrame | undefined;

export const forgetPrinted: ForgetPrinted = () => printed?.remove();

export const printHtml: PrintHtml = async (html) => {
  // Phone browsers go on reading the frame after `print` returns, so it stays until the next print.
  forgetPrinted();
  printed = await openHiddenFrame(html);
  printed.view.print();
};
