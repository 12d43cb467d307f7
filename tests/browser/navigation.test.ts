import { expect, test } from 'vitest';
import { DESKTOP } from '../support/browser';
import { addLine, chooseCustomer, startQuotation } from '../support/editorSteps';
import { downloadBy, storeSent } from '../support/quotationSamples';
import { signUpOwner } from '../support/server';
import { postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { fillIn, press, seeText, visit } from '../support/steps';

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

test("the browser's Back takes a question away with its screen, unanswered", async () => {
  const owner = await signUpOwner(showroom.server.url);
  const { id } = await storeSent(owner);
  const page = await showroom.openAs(owner);
  await press(page, /^QT-0001/);
  await press(page, 'Accept');
  await seeText(page, 'Accept this quotation?');
  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await owner.get(`/quotations/${id}`)).toMatchObject({ status: 'sent' });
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
