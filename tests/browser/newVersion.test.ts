import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { buildServiceWorker } from '../../scripts/buildServiceWorker';
import { PHONE, WEB_DIR } from '../support/browser';
import { addProduct } from '../support/catalogueSteps';
import { addLine, editorIsOpen, lineRows, startQuotation } from '../support/editorSteps';
import { appIsKept } from '../support/offlineSteps';
import { signUpOwner } from '../support/server';
import { setUpShowroom } from '../support/showroom';
import { openTab, press, seeText } from '../support/steps';

const SCRIPTS = '_expo/static/js/web';
const webDir = mkdtempSync(join(tmpdir(), 'quotation-web-'));
cpSync(WEB_DIR, webDir, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
const showroom = setUpShowroom({ webDir });
afterAll(() => rmSync(webDir, { recursive: true }));

/** As a release does, gives every script a new name and removes the old ones. */
async function release(): Promise<string[]> {
  const names = readdirSync(join(webDir, SCRIPTS));
  const renamed = (text: string) => names.reduce((changed, name) => changed.replaceAll(name, `next-${name}`), text);
  for (const path of ['index.html', ...names.map((name) => `${SCRIPTS}/${name}`)]) {
    const text = readFileSync(join(webDir, path), 'utf8');
    rmSync(join(webDir, path));
    writeFileSync(join(webDir, renamed(path)), renamed(text));
  }
  await buildServiceWorker(webDir);
  return names.map((name) => `/app/${SCRIPTS}/${name}`);
}

test('a new version takes over with the queue and the working copy intact, and the open page keeps its own chunks', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const page = await showroom.openAs(owner, { ...PHONE, serviceWorkers: 'allow' });
  const statuses = (urls: string[]) =>
    page.evaluate((all) => Promise.all(all.map(async (url) => (await fetch(url)).status)), urls);
  await appIsKept(page);
  await page.context().route('**/products', (route) => route.abort());
  await addProduct(page, { Name: 'Carrara Gloss', Price: '50', 'Coverage per box': '15' });
  await openTab(page, 'Home');
  await startQuotation(page);
  await addLine(page, 'Carrara Gloss', '100');

  const oldScripts = await release();
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await seeText(page, 'A new version is ready');
  expect(new Set(await statuses(oldScripts))).toEqual(new Set([200]));

  await Promise.all([page.waitForEvent('load'), press(page, 'Reload')]);
  await editorIsOpen(page);
  expect(await page.locator('script[src*="index-"]').getAttribute('src')).toContain('/next-');
  expect(await lineRows(page, 'Carrara Gloss').innerText()).toContain('₹350.00');
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual(['app']);
  expect(await owner.get('/products')).toMatchObject({ items: [] });
  await page.context().unrouteAll();
  await expect.poll(() => owner.get('/products'), { timeout: 30_000 }).toMatchObject({ items: [{ name: 'Carrara Gloss' }] });
});
