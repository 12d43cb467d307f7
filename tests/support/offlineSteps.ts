import type { Page } from 'playwright-core';
import { press } from './editorSteps';
import { fillIn, seeText } from './officeSteps';

export const OFFLINE_BANNER = 'Offline, changes will sync';

export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await seeText(page, OFFLINE_BANNER);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.getByText(OFFLINE_BANNER).waitFor({ state: 'hidden' });
}

/** For a device that allows the service worker: resolves once that has the whole app and serves this page. */
export async function appIsKept(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    if (!serviceWorker.controller) await new Promise((taken) => serviceWorker.addEventListener('controllerchange', taken));
  });
}

/** From a tab. Ends on the catalogue. */
export async function addProduct(page: Page, typed: Record<string, string>, jpeg?: Buffer): Promise<void> {
  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await press(page, 'New product');
  await fillIn(page, typed);
  if (jpeg) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose photo')]);
    await chooser.setFiles({ name: 'tile.jpg', mimeType: 'image/jpeg', buffer: jpeg });
    await page.getByRole('button', { name: /^Remove / }).waitFor();
  }
  await press(page, 'Save product');
  await page.getByRole('tab', { name: 'Catalogue' }).waitFor();
}
