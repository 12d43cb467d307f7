import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { PHONE } from '../support/browser';
import { addProduct } from '../support/catalogueSteps';
import { appIsKept, goOffline, goOnline, OFFLINE_BANNER } from '../support/offlineSteps';
import { addSalesperson, signUpOwner } from '../support/server';
import { plainJpeg } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { seeText } from '../support/steps';

const showroom = setUpShowroom();
const row = (page: Page) => page.getByRole('button', { name: /Carrara Gloss/ });
const thumbnailWidth = (page: Page) =>
  row(page)
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.naturalWidth);

test('check 10: a product added offline is visible, and appears on a second device after reconnecting', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const first = await showroom.openAs(owner, { ...PHONE, serviceWorkers: 'allow' });
  const second = await showroom.openAs(await addSalesperson(showroom.server.url, owner));
  await second.getByRole('tab', { name: 'Catalogue' }).click();
  await appIsKept(first);

  await goOffline(first);
  await addProduct(first, { Name: 'Carrara Gloss', Price: '50' }, await plainJpeg(600, 600, 'teal'));
  await row(first).getByText('Waiting to sync').waitFor();
  await first.reload();
  await seeText(first, OFFLINE_BANNER);
  await expect.poll(() => thumbnailWidth(first)).toBe(400);
  expect([await row(second).count(), await owner.get('/products')]).toMatchObject([0, { items: [] }]);

  await goOnline(first);
  await expect.poll(() => thumbnailWidth(second)).toBe(400);
  await row(first).getByText('Waiting to sync').waitFor({ state: 'hidden' });
  expect(await owner.get('/products')).toMatchObject({ items: [{ name: 'Carrara Gloss', price: 50 }] });
});
