import type { Locator, Page } from 'playwright-core';
import { button, fillIn, openTab, press } from './steps';
import type { Region } from './pdf';

const POINTS_PER_MM = 72 / 25.4;

export async function startProduct(page: Page): Promise<void> {
  await openTab(page, 'Catalogue');
  await press(page, 'New product');
}

export async function choosePhotos(page: Page, files: Record<string, Buffer>): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose photo');
  const mimeType = (name: string): string => (name.endsWith('.txt') ? 'text/plain' : `image/${name.split('.')[1]}`);
  await (await chooser).setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: mimeType(name) })));
}

/** From a tab. Ends on the catalogue. */
export async function addProduct(page: Page, typed: Record<string, string>, jpeg?: Buffer): Promise<void> {
  await startProduct(page);
  await fillIn(page, typed);
  if (jpeg) {
    await choosePhotos(page, { 'tile.jpeg': jpeg });
    await button(page, /^Remove /).waitFor();
  }
  await press(page, 'Save product');
  await page.getByRole('tab', { name: 'Catalogue' }).waitFor();
}

export function productHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true, level: 2 });
}

/** Presses Print on the QR tags screen, and gives the PDF that Chromium makes of what the app sent to its print dialog. */
export async function printTags(page: Page): Promise<Buffer> {
  const printed = await page.evaluateHandle(() => {
    const job: { html?: string } = {};
    const standInForDialog = ({ target }: Event): void => {
      if (target instanceof HTMLIFrameElement) target.contentWindow!.print = () => void (job.html = target.srcdoc);
    };
    document.addEventListener('load', standInForDialog, true);
    return job;
  });
  await press(page, /^Print \d+ tags?$/);
  const html = await (await page.waitForFunction((job) => job.html, printed)).jsonValue();
  const printer = await page.context().newPage();
  await printer.setContent(html as string);
  const pdf = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();
  return pdf;
}

/** Where the label stock has that label, counting from 0 across the A4 sheet. */
export function sheetLabel(place: number): Region {
  const [left, top] = [7.2 + (place % 3) * 66, 12.9 + Math.floor(place / 3) * 33.9];
  return { left: left * POINTS_PER_MM, top: top * POINTS_PER_MM, width: 63.5 * POINTS_PER_MM, height: 33.9 * POINTS_PER_MM };
}
