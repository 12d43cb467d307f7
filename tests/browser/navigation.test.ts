import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { DESKTOP } from '../support/browser';
import { addLine, chooseCustomer, startQuotation } from '../support/editorSteps';
import { downloadBy, storeDraft, storeSent } from '../support/quotationSamples';
import { signUpOwner } from '../support/server';
import { postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { button, field, fillIn, press, seeText, sheet, visit } from '../support/steps';

const showroom = setUpShowroom();

test('a link opened while signed out opens after signing in, with Home behind it', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const { id } = await storeSent(owner);
  const page = await showroom.open();
  await visit(page, `quotations/${id}`);
  await fillIn(page, { 'E-mail': owner.email, Password: owner.password });
  await page.keyboard.press('Enter');
  await seeText(page.getByRole('group', { name: 'Number and status' }), 'QT-0001');
  expect(page.url()).toContain(id);
  await press(page, 'Back');
  await page.waitForURL(/\/app\/home$/);
});

test('the side rail marks the tab that an inner screen belongs under', async () => {
  const page = await showroom.openAs(await signUpOwner(showroom.server.url), DESKTOP);
  for (const [path, tab] of Object.entries({ orders: 'More', 'edit-product': 'Catalogue', unknown: 'Home' })) {
    await visit(page, path);
    await expect.poll(() => page.getByRole('tab', { selected: true }).innerText()).toContain(tab);
  }
});

/** The browser's own button. Playwright's goBack would wait for a page that does not come. */
async function pressBrowserBack(page: Page): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
}

test("the browser's Back closes the top question or sheet, and leaves the screen only when none is open", async () => {
  const owner = await signUpOwner(showroom.server.url);
  const { id } = await storeSent(owner);
  const page = await showroom.openAs(owner);
  await press(page, /^QT-0001/);
  await page.reload();
  for (const opener of ['Accept', 'Reject']) {
    await press(page, opener);
    await seeText(page, `${opener} this quotation?`);
    await pressBrowserBack(page);
    await sheet(page).waitFor({ state: 'detached' });
    expect(page.url()).toContain(id);
  }

  await press(page, 'Reject');
  await fillIn(page, { Reason: 'Too dear' });
  await pressBrowserBack(page);
  await seeText(page, 'Leave without saving?');
  await press(page, 'Keep editing');
  expect(await field(page, 'Reason').inputValue()).toBe('Too dear');
  await press(page, 'Close');
  await press(page, 'Leave');

  await pressBrowserBack(page);
  await page.waitForURL(/\/app\/home$/);

  // Where the browser does not let the page keep its screen, the question goes with the screen.
  await press(page, /^QT-0001/);
  await press(page, 'Accept');
  await seeText(page, 'Accept this quotation?');
  await page.evaluate('history.back()');
  await sheet(page).waitFor({ state: 'detached' });
  expect(await owner.get(`/quotations/${id}`)).toMatchObject({ status: 'sent' });
});

test('the second half of a double tap does not reach what the first half opened', async () => {
  const owner = await signUpOwner(showroom.server.url);
  await storeSent(owner);
  const page = await showroom.openAs(owner);
  async function doubleTap(name: string, opened: Locator): Promise<void> {
    await press(page, name);
    await opened.waitFor();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
  }
  await doubleTap('New quotation', button(page, 'Add products'));
  expect(await sheet(page).count()).toBe(0);
  await press(page, 'Back');
  await press(page, /^QT-0001/);
  await doubleTap('Reject', sheet(page));
  expect(await sheet(page).count()).toBe(1);
});

test('a draft opens in the editor from Home, as it does from the list', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const { id } = await storeDraft(owner);
  const page = await showroom.openAs(owner);
  await press(page, /^QT-0001/);
  await page.waitForURL(`**/app/editor/${id}`);
});

test('a first PDF whose code cannot be fetched asks for a connection, and a second try sends it', async () => {
  const owner = await signUpOwner(showroom.server.url);
  await storeSent(owner);
  await postProduct(owner, { name: 'Carrara Gloss', price: 50, coverageSqftPerBox: 15 });
  const page = await showroom.open({ viewport: { width: 320, height: 640 } });
  await page.route(/\/(writePdf|templates)-/, (route) => route.abort());
  await fillIn(page, { 'E-mail': owner.email, Password: owner.password });
  await page.keyboard.press('Enter');
  await startQuotation(page);
  await chooseCustomer(page, 'Asha Rao');
  await addLine(page, 'Carrara Gloss', '100');
  await press(page, 'Mark sent');
  const { x, width } = (await page.getByText(/needs a connection to make its first one/).boundingBox())!;
  expect([x > 0, x + width < 320]).toEqual([true, true]);
  await page.unrouteAll();
  expect((await downloadBy(page, 'Mark sent')).name).toBe('QT-0002 Asha Rao.pdf');
});
