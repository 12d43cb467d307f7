import { randomUUID } from 'node:crypto';
import { readTag } from '@quotation/domain/qr';
import type { Quotation } from '@quotation/domain/records/quotation';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { PHONE } from '../support/browser';
import { addLine, chooseCustomer, editQuotation, startQuotation } from '../support/editorSteps';
import { pdfImages, pdfText, scanPdfPage } from '../support/pdf';
import { downloadBy, openQuotation, storeDraft, storeSent, TILE_LINE } from '../support/quotationSamples';
import { signUpOwner, type TestMember } from '../support/server';
import { plainJpeg, postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { button, field, press } from '../support/steps';

const showroom = setUpShowroom();
const heading = (page: Page) => page.getByRole('group', { name: 'Number and status' });
const stored = (member: TestMember, { id }: { id: string }) => member.get<Quotation>(`/quotations/${id}`);

/** Desktop Linux has no share sheet. This one fails as told, once for each name, and then lists what it was given. */
async function giveShareSheet(page: Page, ...failures: string[]): Promise<() => Promise<string[]>> {
  await page.evaluate((names) => {
    const shared: string[] = [];
    Object.defineProperty(navigator, 'userActivation', { value: { isActive: false } });
    Object.assign(navigator, {
      shared,
      canShare: () => true,
      async share({ files: [file] }: { files: File[] }) {
        if (names.length > 0) throw new DOMException('Not shared', names.shift());
        shared.push(`${file!.name} ${file!.type} ${(await file!.text()).slice(0, 4)}`);
      },
    });
  }, failures);
  return () => page.evaluate('navigator.shared');
}

test('a dismissed share sheet leaves the quotation sent, with Share again', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const draft = await storeDraft(owner);
  const page = await showroom.openAs(owner);
  await openQuotation(page, draft);
  const shared = await giveShareSheet(page, 'AbortError');
  await press(page, 'Mark sent');
  await expect.poll(async () => (await stored(owner, draft)).status).toBe('sent');
  expect(await shared()).toEqual([]);
  await press(page, 'Share again');
  await expect.poll(shared).toEqual(['QT-0001 Asha Rao.pdf application/pdf %PDF']);
});

test('when making the PDF outlasts the tap, one more tap shares it, even after the editor has closed', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const draft = await storeDraft(owner);
  const page = await showroom.openAs(owner);
  await openQuotation(page, draft);
  const shared = await giveShareSheet(page, 'NotAllowedError');
  await press(page, 'Edit');
  await page.waitForURL(/editor/);
  await press(page, 'Mark sent');
  await page.waitForURL(/quotations/);
  await page.getByRole('dialog', { name: 'The PDF is ready' }).getByRole('button', { name: 'Share' }).click();
  await expect.poll(shared).toEqual(['QT-0001 Asha Rao.pdf application/pdf %PDF']);
});

test('a PDF that cannot be made leaves a draft with the latest edits, and a second try sends it', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const draft = await storeDraft(owner, {}, { name: 'પટેલ' });
  await postProduct(owner, { name: 'Basin tap', price: 900 });
  const page = await showroom.openAs(owner);
  await page.route(/NotoSans|writePdf/, (route) => route.abort());
  await editQuotation(page, draft);
  await addLine(page, 'Basin tap', '2');
  await press(page, 'Mark sent');
  await page.getByText(/The PDF could not be made/).waitFor();
  await expect.poll(() => stored(owner, draft)).toMatchObject({ status: 'draft', subtotal: 2150 });
  await page.unrouteAll();
  expect(pdfText((await downloadBy(page, 'Mark sent')).pdf)).toMatch(/પટેલ.*Basin tap/);
  await expect
    .poll(async () => (await owner.get<{ items: Quotation[] }>('/quotations')).items)
    .toMatchObject([{ status: 'sent' }]);
});

test('a photo queued on the device and one on the server are printed, and one that never loads gets a placeholder', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const [onServer, stuck] = [await owner.upload(await plainJpeg(600, 600, 'teal')), `${randomUUID()}.jpg`];
  const draft = await storeDraft(owner, { lines: [onServer, stuck].map((photoPath) => ({ ...TILE_LINE, photoPath })) });
  const page = await showroom.openAs(owner);
  await page.route('**/media', (route) => route.fulfill({ status: 503, json: { code: 'away', message: 'Later' } }));
  await page.route(`**/media/${stuck}*`, () => undefined);
  await page.goto(`${showroom.server.url}/app/edit-product`);
  await field(page, 'Name').fill('Queued Onyx');
  await field(page, 'Price').fill('10');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose photo')]);
  await chooser.setFiles({ name: 'onyx.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg(800, 400, 'sienna') });
  await page.getByRole('button', { name: /^Remove / }).waitFor();
  await press(page, 'Save product');
  await page.getByText('Product saved').waitFor();
  await editQuotation(page, draft);
  await addLine(page, 'Queued Onyx', '1');

  const [{ pdf }] = await Promise.all([downloadBy(page, 'Mark sent'), page.getByText('Getting photos: 2 of 3').waitFor()]);
  await page.getByText('1 photo is missing').waitFor();
  expect(pdfImages(pdf).map((image) => image.pixelWidth / image.pixelHeight)).toEqual([1, 2]);
  expect(pdfText(pdf).match(/No photo/g)).toHaveLength(1);
});

test('with no network the PDF says "Pending number", and its reference and QR hold once the number comes', async () => {
  const owner = await signUpOwner(showroom.server.url);
  await postProduct(owner, { name: 'Carrara Gloss', price: 50, coverageSqftPerBox: 15 });
  await owner.post('/customers', { id: randomUUID(), name: 'श्री टाइल्स' });
  const page = await showroom.openAs(owner, { ...PHONE, serviceWorkers: 'allow' });
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.reload();
  await page.context().setOffline(true);
  await startQuotation(page);
  await chooseCustomer(page, 'श्री टाइल्स');
  await addLine(page, 'Carrara Gloss', '100');
  const { name, pdf } = await downloadBy(page, 'Mark sent');

  const reference = /Ref (\S+)/.exec(pdfText(pdf))![1]!;
  expect(pdfText(pdf)).toMatch(/Pending number.*श्री टाइल्स/);
  expect(name).toBe(`Quotation ${reference} श्री टाइल्स.pdf`);
  await page.context().setOffline(false);
  const found = async () => (await owner.get<{ items: Quotation[] }>(`/quotations?order=newest&q=${reference}`)).items;
  await expect.poll(found).toMatchObject([{ number: 'QT-0001', status: 'sent' }]);
  expect(await scanPdfPage(pdf)).toBe(`qt:q:${owner.shopId}:${(await found())[0]!.id}`);
  await heading(page).getByText('QT-0001').waitFor();
});

test('when a colleague has sent other content meanwhile, both are kept and each leads to the other', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const draft = await storeDraft(owner);
  const page = await showroom.openAs(owner);
  await openQuotation(page, draft);
  await page.context().setOffline(true);
  // What makes a PDF is still served, as it is by the service worker.
  await page.route(/_expo|assets/, async (route) =>
    route.fulfill({ body: Buffer.from(await (await fetch(route.request().url())).arrayBuffer()) }),
  );
  const { pdf } = await downloadBy(page, 'Mark sent');
  expect(pdfText(pdf)).toContain('Total ₹413.00');
  // Not sooner: a read that left before the link was cut is still answered, and would tell the device.
  await owner.patch(`/quotations/${draft.id}`, { status: 'sent', discountPct: 10 });
  await page.context().setOffline(false);

  await press(page, 'Open QT-0002, ₹413.00');
  await button(page, 'Open QT-0001, ₹371.70').waitFor();
  expect(await scanPdfPage(pdf)).toContain(draft.id);
});

test('when a colleague sends other content while the PDF is being made, it prints a number and QR of its own', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const draft = await storeDraft(owner);
  const page = await showroom.openAs(owner);
  let releaseWriter!: () => void;
  const released = new Promise<void>((resolve) => (releaseWriter = resolve));
  await page.route('**/writePdf-*.js', (route) => released.then(() => route.continue()));
  await openQuotation(page, draft);

  const download = downloadBy(page, 'Mark sent');
  await page.getByText('Making the PDF').waitFor();
  await owner.patch(`/quotations/${draft.id}`, { status: 'sent', discountPct: 10 });
  await heading(page).getByText('Sent').waitFor();
  releaseWriter();
  const { pdf } = await download;

  expect(pdfText(pdf)).toMatch(/QT-0002.*Total ₹413\.00/);
  const id = readTag((await scanPdfPage(pdf))!, owner.shopId)!.id;
  await expect.poll(() => stored(owner, { id })).toMatchObject({ number: 'QT-0002', status: 'sent', total: 413 });
  expect(await stored(owner, draft)).toMatchObject({ number: 'QT-0001', total: 371.7 });
});

test('the preview shows the pages marked Draft, and changes nothing', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const draft = await storeDraft(owner, { lines: Array(25).fill(TILE_LINE) });
  const page = await showroom.openAs(owner);
  await openQuotation(page, draft);
  await page.getByRole('button', { name: 'Preview the PDF' }).click();
  const pages = page.frameLocator('iframe[title="Pages of the quotation"]').locator('.page');
  await pages.first().waitFor();
  const previewed = await pages.allInnerTexts();
  expect(previewed.length).toBeGreaterThan(1);
  for (const text of previewed) expect(text).toMatch(/^DRAFT.*QT-0001/s);
  expect(await stored(owner, draft)).toEqual(draft);
  await press(page, 'Close');
  expect(pdfText((await downloadBy(page, 'Mark sent')).pdf)).toContain(`Page 1 of ${previewed.length}`);
});

test('a quotation in India is good through the last second of its day, and a duplicate of it starts afresh', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const year = new Date().getFullYear() + 1;
  const sent = await storeSent(owner, { validUntil: `${year}-03-31` });
  const page = await showroom.openAs(owner);
  await page.clock.setFixedTime(`${year}-03-31T18:29:59Z`);
  await openQuotation(page, sent);
  expect(await heading(page).textContent()).toContain('Sent');
  await page.getByText('Expires today').last().waitFor();

  await page.clock.setFixedTime(`${year}-03-31T18:30:00Z`);
  await openQuotation(page, sent);
  expect(await heading(page).textContent()).toContain('Expired');
  expect(await page.getByRole('list', { name: 'History' }).innerText()).toContain(`Expired\n01 Apr ${year}, 12:00 am`);
  expect(await button(page, 'Accept').count()).toBe(0);

  await press(page, 'Duplicate');
  const { pdf } = await downloadBy(page, 'Mark sent');
  const copyId = readTag((await scanPdfPage(pdf))!, owner.shopId)!.id;
  expect(copyId).not.toBe(sent.id);
  expect(pdfText(pdf)).toContain(`Valid until 16 Apr ${year}`);
  await expect
    .poll(async () => (await owner.call('GET', `/quotations/${copyId}`)).body)
    .toMatchObject({
      number: 'QT-0002',
      duplicatedFromId: sent.id,
      total: sent.total,
      statusLog: [{ status: 'draft' }, { status: 'sent' }],
    });
  expect(await stored(owner, sent)).toEqual(sent);
});

test('Reject asks first, and the history keeps who, when and why', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const sent = await storeSent(owner);
  const page = await showroom.openAs(owner);
  await openQuotation(page, sent);
  await press(page, 'Reject');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Found it cheaper');
  expect((await stored(owner, sent)).status).toBe('sent');
  await press(page, 'Mark rejected');
  await expect
    .poll(() => page.getByRole('listitem').last().innerText())
    .toMatch(new RegExp(`Rejected by ${owner.email}\n.*m\nFound it cheaper`));
  await expect
    .poll(async () => (await stored(owner, sent)).statusLog[2])
    .toMatchObject({ status: 'rejected', reason: 'Found it cheaper' });
});
