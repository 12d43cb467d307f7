import type { Quotation } from '@quotation/domain/records/quotation';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { addLine, chooseCustomer, startQuotation } from '../support/editorSteps';
import { pdfImages, pdfText, renderPdfPage, scanPdfPage } from '../support/pdf';
import { downloadBy } from '../support/quotationSamples';
import { signUpOwner } from '../support/server';
import { plainJpeg, postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { button, press } from '../support/steps';

const showroom = setUpShowroom();

test('check 7: marking a complete draft as sent makes a PDF with the photo and a QR, and Edit is gone', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const photoPaths = [await owner.upload(await plainJpeg(600, 600, '#c81e1e'))];
  await postProduct(owner, { name: 'Carrara Gloss', sku: 'TL-001', price: 50, coverageSqftPerBox: 15, photoPaths });
  await owner.post('/customers', { id: randomUUID(), name: 'Asha Rao', phone: '98765 43210' });
  const page = await showroom.openAs(owner);
  await startQuotation(page);
  await chooseCustomer(page, 'Asha Rao');
  await addLine(page, 'Carrara Gloss', '100');
  await press(page, 'Save draft');
  await press(page, 'Edit');
  await page.waitForURL(/editor/);
  const { name, pdf } = await downloadBy(page, 'Mark sent');

  const stored = async () => (await owner.get<{ items: Quotation[] }>('/quotations')).items;
  await expect
    .poll(stored)
    .toMatchObject([{ status: 'sent', number: 'QT-0001', total: 413, customerSnapshot: { name: 'Asha Rao' } }]);
  expect(name).toBe('QT-0001 Asha Rao.pdf');
  for (const words of [
    'Test Tiles',
    'QT-0001',
    'Asha Rao',
    'Carrara Gloss 7 boxes 50.00 350.00',
    'TL-001',
    '100 sq ft → 7 boxes',
    'Total ₹413.00',
  ]) {
    expect(pdfText(pdf)).toContain(words);
  }
  expect(pdfImages(pdf)).toHaveLength(1);
  const { dominant } = await sharp(renderPdfPage(pdf, 1, 72, { left: 70, top: 250, width: 50, height: 50 })).stats();
  expect(dominant).toEqual({ r: 200, g: 24, b: 24 });
  expect(await scanPdfPage(pdf)).toBe(`qt:q:${owner.shopId}:${(await stored())[0]!.id}`);

  await page.getByRole('button', { name: 'Share again' }).waitFor();
  expect(await page.getByRole('group', { name: 'Number and status' }).textContent()).toContain('Sent');
  expect(await button(page, 'Edit').count()).toBe(0);
});
