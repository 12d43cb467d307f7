import type { Page } from 'playwright-core';
import { seeText } from './steps';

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
