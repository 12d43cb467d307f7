import type { Quotation } from '@quotation/domain/records/quotation';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { pdfText, scanPdfPage } from '../support/pdf';
import { downloadBy, openQuotation, storeDraft, storeSent, TILE_LINE } from '../support/quotationSamples';
import { signUpOwner, type TestMember } from '../support/server';
import { setUpShowroom } from '../support/showroom';

const showroom = setUpShowroom();
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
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
  await button(page, 'Mark sent').click();
  await expect.poll(async () => (await stored(owner, draft)).status).toBe('sent');
  expect(await shared()).toEqual([]);
  await button(page, 'Share again').click();
  await expect.poll(shared).toEqual(['QT-0001 Asha Rao.pdf application/pdf %PDF']);
});

test('when making the PDF outlasts the tap, one more tap shares it, even after the editor has closed', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const draft = await storeDraft(owner);
  const page = await showroom.openAs(owner);
  await openQuotation(page, draft);
  const shared = await giveShareSheet(page, 'NotAllowedError');
  await button(page, 'Edit').click();
  await page.waitForURL(/editor/);
  await button(page, 'Mark sent').click();
  await page.waitForURL(/quotations/);
  await page.getByRole('dialog', { name: 'The PDF is ready' }).getByRole('button', { name: 'Share' }).click();
  await expect.poll(shared).toEqual(['QT-0001 Asha Rao.pdf application/pdf %PDF']);
});

test('a PDF that cannot be made leaves a draft, and a second try sends it', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const draft = await storeDraft(owner, {}, { name: 'પટેલ' });
  const page = await showroom.openAs(owner);
  await page.route(/NotoSans|writePdf/, (route) => route.abort());
  await openQuotation(page, draft);
  await button(page, 'Mark sent').click();
  await page.getByText(/The PDF could not be made/).waitFor();
  expect(await heading(page).textContent()).toContain('Draft');
  expect((await stored(owner, draft)).status).toBe('draft');
  await page.unrouteAll();
  expect(pdfText((await downloadBy(page, 'Mark sent')).pdf)).toContain('પટેલ');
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
  await button(page, 'Close').click();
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

  await button(page, 'Duplicate').click();
  const { pdf } = await downloadBy(page, 'Mark sent');
  const copyId = (await scanPdfPage(pdf))!.split(':')[3]!;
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
  await button(page, 'Reject').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Found it cheaper');
  expect((await stored(owner, sent)).status).toBe('sent');
  await button(page, 'Mark rejected').click();
  await expect
    .poll(() => page.getByRole('listitem').last().innerText())
    .toMatch(new RegExp(`Rejected by ${owner.email}\n.*m\nFound it cheaper`));
  await expect
    .poll(async () => (await stored(owner, sent)).statusLog[2])
    .toMatchObject({ status: 'rejected', reason: 'Found it cheaper' });
});
