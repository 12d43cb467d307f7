import type { Quotation } from '@quotation/domain/records/quotation';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { PHONE, signIn } from '../support/browser';
import { addProduct } from '../support/catalogueSteps';
import { addLine, chooseCustomer, editorIsOpen, openLine, startQuotation } from '../support/editorSteps';
import { appIsKept, goOffline, goOnline, OFFLINE_BANNER } from '../support/offlineSteps';
import { pdfImages, pdfText } from '../support/pdf';
import { downloadBy, openQuotation, storeDraft } from '../support/quotationSamples';
import { signUpOwner, type TestMember } from '../support/server';
import { plainJpeg, postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { answerDialog, field, fillIn, openFromMore, openTab, press, seeText } from '../support/steps';

const showroom = setUpShowroom();
const stored = async (member: TestMember) => (await member.get<{ items: Quotation[] }>('/quotations')).items;
const review = (page: Page) => press(page, /1 change could not sync/);

/** All that the page's IndexedDB holds: its texts, and the names of its photos. */
function onDisk(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const done = (request) => new Promise<never>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const table = async (database, name) => (await done(indexedDB.open(database))).transaction(name).objectStore(name);
    const texts = await done((await table('quotation-data', 'texts')).getAll());
    const hasPhotos = (await indexedDB.databases()).some(({ name }) => name === 'quotation-photos');
    return [texts, hasPhotos ? await done((await table('quotation-photos', 'blobs')).getAllKeys()) : []].join();
  });
}

test('with no network from the start, a picture quotation is sent, and two tabs then store it once', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const photo = await owner.upload(await plainJpeg(600, 600, 'teal'));
  await postProduct(owner, { name: 'Carrara Gloss', price: 50, coverageSqftPerBox: 15, photoPaths: [photo] });
  await storeDraft(owner, {}, { name: 'પટેલ' });
  const page = await showroom.openAs(owner, { ...PHONE, serviceWorkers: 'allow' });
  await appIsKept(page);
  await expect.poll(() => onDisk(page)).toContain(`thumb-${photo}`);
  await goOffline(page);
  await page.reload();
  const other = await page.context().newPage();
  await other.goto(`${showroom.server.url}/app/quotations`);

  await startQuotation(page);
  await chooseCustomer(page, 'પટેલ');
  await addLine(page, 'Carrara Gloss', '100');
  const { pdf } = await downloadBy(page, 'Mark sent');
  expect(pdfText(pdf)).toMatch(/Pending number[^]*પટેલ[^]*Carrara Gloss/);
  expect(pdfImages(pdf)).toHaveLength(1);
  await seeText(other, 'Pending number');

  await goOnline(page);
  for (const tab of [page, other]) await seeText(tab, 'QT-0002');
  await expect
    .poll(() => stored(owner))
    .toMatchObject([{ number: 'QT-0001' }, { number: 'QT-0002', status: 'sent', total: 413 }]);
});

test("a SKU that was taken meanwhile shows the server's message, and changing it mends the product", async () => {
  const owner = await signUpOwner(showroom.server.url);
  const page = await showroom.openAs(owner);
  await goOffline(page);
  await addProduct(page, { Name: 'Statuario', Price: '70', SKU: 'cr-60' });
  await postProduct(owner, { name: 'Carrara', price: 50, sku: 'CR-60' });
  await openFromMore(page, 'Pending changes');
  await press(page, 'Sync now');
  await seeText(page, 'The server cannot be reached yet');
  await press(page, 'Back');
  await goOnline(page);
  await review(page);
  await seeText(page, 'Not synced: SKU CR-60 is already used by Carrara');
  await press(page, /^Statuario/);
  await seeText(page, 'Not set');
  await press(page, 'Edit product');
  await fillIn(page, { SKU: 'ST-60' });
  await press(page, 'Save product');
  await expect
    .poll(() => owner.get('/products'))
    .toMatchObject({ items: [{ sku: 'CR-60' }, { name: 'Statuario', sku: 'ST-60' }] });
  await press(page, 'Back');
  await seeText(page, 'Everything is synced');
});

test('the later of two edits to one draft is kept as a copy', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const draft = await storeDraft(owner);
  const page = await showroom.openAs(owner);
  await openQuotation(page, draft);
  await press(page, 'Edit');
  await editorIsOpen(page);
  await field(await openLine(page, 'Carrara Gloss'), /^Area/).fill('300');
  await owner.patch(`/quotations/${draft.id}`, { notes: 'From a colleague' });
  await press(page, 'Save draft');
  await seeText(page, 'Not synced: This draft was changed on another device');
  await press(page, 'Keep mine as a copy');
  await seeText(page, 'QT-0002');
  expect(await stored(owner)).toMatchObject([
    { notes: 'From a colleague', lines: [{ areaSqft: 100 }] },
    { notes: null, lines: [{ areaSqft: 300 }] },
  ]);
});

test("signing out closes every tab, and a second shop's user sees nothing of the first, whose unsent product survives", async () => {
  const owner = await signUpOwner(showroom.server.url);
  await postProduct(owner, { name: 'Carrara', price: 50, photoPaths: [await owner.upload(await plainJpeg(600, 600, 'teal'))] });
  const page = await showroom.openAs(owner);
  await expect.poll(() => onDisk(page)).toContain('thumb-');
  const other = await page.context().newPage();
  await other.goto(`${showroom.server.url}/app/catalogue`);
  await seeText(other, 'Carrara');
  await page.context().route('**/products', (route) => route.abort());
  await addProduct(page, { Name: 'Statuario', Price: '70' });
  await seeText(other, 'Statuario');

  async function signOut({ warned }): Promise<void> {
    await openFromMore(page, 'Settings');
    await press(page, 'Sign out');
    if (warned) await answerDialog(page, 'Sign out');
    await other.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
  }
  await signOut({ warned: true });
  await expect.poll(() => onDisk(page)).not.toMatch(/Carrara|Test Tiles|thumb-/);
  await page.context().unrouteAll();
  const stranger = await signUpOwner(showroom.server.url, { name: 'Other Tiles' });
  await signIn(page, showroom.server.url, stranger);
  await seeText(other, 'Other Tiles');
  await openTab(page, 'Catalogue');
  expect([await page.getByText(/Carrara|Statuario/).count(), await stranger.get('/products')]).toMatchObject([0, { items: [] }]);

  await signOut({ warned: false });
  await signIn(page, showroom.server.url, owner);
  await expect.poll(() => owner.get('/products')).toMatchObject({ items: [{ name: 'Carrara' }, { name: 'Statuario' }] });
});

test('a first sync that cannot finish says so and can be skipped, and a call that hangs counts as offline', async () => {
  const owner = await signUpOwner(showroom.server.url);
  await postProduct(owner, { name: 'Carrara', price: 50 });
  const page = await showroom.open();
  // The first call is never answered, and later ones are refused at once.
  let calls = 0;
  await page.route('**/products?*', (route) => calls++ > 0 && route.abort());
  await fillIn(page, { 'E-mail': owner.email });
  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await press(page, 'Sign in');
  await seeText(page, '2 records so far');
  await seeText(page, "Can't reach server, try again");
  await press(page, 'Start with what is here');
  await seeText(page, OFFLINE_BANNER);
  await page.unrouteAll();
  await openTab(page, 'Catalogue');
  await seeText(page, 'Carrara');
});
