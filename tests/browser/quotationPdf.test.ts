import { randomBytes, randomUUID } from 'node:crypto';
import type { LineInput } from '@quotation/domain/records/line';
import type { Quotation } from '@quotation/domain/records/quotation';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import house from '../cases/house.json';
import {
  pdfFontsOf,
  pdfImages,
  pdfPageSizes,
  pdfPageTexts,
  pdfText,
  pdfWords,
  pictureDifference,
  renderPdfPage,
  scanPdfPage,
} from '../support/pdf';
import { downloadBy, openQuotation, storeSent, TILE_LINE } from '../support/quotationSamples';
import { signUpOwner } from '../support/server';
import { plainJpeg } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';

const showroom = setUpShowroom();
const priced = (unitPrice: number): LineInput => ({ nameSnapshot: 'Slab', unit: 'piece', qty: 1, unitPrice });

async function sharedPdf(page: Page, quotation: Quotation): Promise<Buffer> {
  await openQuotation(page, quotation);
  return (await downloadBy(page, 'Share again')).pdf;
}

/** Chromium's own PDF of the HTML that Print hands over, which is the HTML that a phone renders. */
async function printedPdf(page: Page): Promise<Buffer> {
  await page.getByRole('button', { name: 'Print' }).click();
  const frame = await page.waitForFunction(
    () => [...document.querySelectorAll('iframe')].find(({ srcdoc }) => srcdoc.includes('<body>'))?.srcdoc,
  );
  // On the app's own site, which alone can open its photos.
  const blank = await page.context().newPage();
  await blank.route('**/printed', async (route) => route.fulfill({ contentType: 'text/html', body: (await frame.jsonValue())! }));
  await blank.goto(new URL('/printed', page.url()).href);
  return blank.pdf({ preferCSSPageSize: true }).finally(() => blank.close());
}

test('the house: the web PDF and the print of the phone’s HTML have the same pages, words and look', async () => {
  const owner = await signUpOwner(showroom.server.url, {
    address: '14 Ring Road\nRajkot',
    phone: '0281 222 333',
    taxId: '24ABCDE1234F1Z5',
    terms: 'Half in advance.',
  });
  await owner.patch(`/shops/${owner.shopId}`, { logoPath: await owner.upload(await plainJpeg(600, 300, 'navy')) });
  const photoPath = await owner.upload(await plainJpeg(600, 600, 'sienna'));
  const lines = (house.quotation.lines as LineInput[]).map((line, index) => ({
    ...line,
    photoPath,
    sku: `TL-${index}`,
    size: '600x600',
    finish: 'Matt',
  }));
  const sent = await storeSent(
    owner,
    { ...house.quotation, lines, notes: 'Use the service lift.' },
    { address: 'Flat 702, Lakeview' },
  );
  const page = await showroom.openAs(owner);
  const pdf = await sharedPdf(page, sent);

  const text = pdfText(pdf);
  const said = [
    ...[
      'Test Tiles',
      '14 Ring Road',
      '0281 222 333 · GSTIN 24ABCDE1234F1Z5',
      'QT-0001',
      'Valid until',
      'Asha Rao',
      'Flat 702, Lakeview',
    ],
    ...['Bathroom 1 Subtotal ₹10,770.00', '1 Statuario Gloss 600x1200 356.5 sq ft 58.00 5% 19,643.15', 'TL-0 · 600x600 · Matt'],
    ...[
      '330 sq ft + 8% → 23 boxes, 356.5 sq ft',
      'Wall mixer 1/2" <chrome> &',
      '5,000.00',
      'Marked price ₹5,900.00 / piece, including GST',
    ],
    ...[
      'Subtotal ₹63,853.15',
      'GST 18% ₹11,493.57',
      'Round off ₹0.28',
      'Total ₹75,347.00',
      'Seventy-five thousand three hundred forty-seven',
    ],
    ...['Use the service lift.', 'Half in advance.', 'Page 1 of 3', `Ref ${sent.id.slice(0, 4).toUpperCase()}-`],
  ];
  expect(said.filter((words) => !text.includes(words))).toEqual([]);
  expect(text).not.toContain('DRAFT');

  const printed = await printedPdf(page);
  const wordsOf = (file: Buffer) => pdfWords(file).map((words) => words.map((word) => word.text).sort());
  expect(pdfPageSizes(printed)).toEqual(pdfPageSizes(pdf));
  expect(wordsOf(printed)).toEqual(wordsOf(pdf));
  for (const number of [1, 2, 3]) {
    expect(await pictureDifference(renderPdfPage(pdf, number, 100), renderPdfPage(printed, number, 100))).toBeLessThan(0.03);
  }
  for (const file of [pdf, printed]) {
    expect(await scanPdfPage(file)).toBe(`qt:q:${owner.shopId}:${sent.id}`);
    expect(pdfImages(file)).toHaveLength(1 + lines.length);
  }
});

test('figures: the discount on its row, lakhs in regular and bold, totals in words, and a file name without slashes', async () => {
  const owner = await signUpOwner(showroom.server.url, { taxPct: 0, quotePrefix: 'TT/27/' });
  const page = await showroom.openAs(owner);

  const hinge = {
    nameSnapshot: 'Hinge 4" <SS> & 5% extra',
    sku: 'H/4"-SS',
    unit: 'box',
    qty: 10,
    unitPrice: 500,
    lineDiscountPct: 12,
  } as const;
  await openQuotation(page, await storeSent(owner, { lines: [hinge] }, { name: 'M/s Rao & Sons' }));
  const { name, pdf } = await downloadBy(page, 'Share again');
  expect(name).toBe('TT-27-0001 M-s Rao & Sons.pdf');
  expect(pdfText(pdf)).toContain('Hinge 4" <SS> & 5% extra 10 boxes 500.00 12% 4,400.00 H/4"-SS');
  expect(pdfText(pdf)).toContain('TT/27/0001');

  const lakhs = await sharedPdf(page, await storeSent(owner, { lines: [priced(1234567.5)] }));
  expect(new Set(pdfFontsOf(lakhs, '₹12,34,567.50'))).toEqual(new Set(['Inter-Regular', 'Inter-ExtraBold']));

  for (const [total, words] of [
    [0.57, 'Fifty-seven paise only'],
    [1062.29, 'One thousand sixty-two rupees and twenty-nine paise only'],
    [125000.05, 'One lakh twenty-five thousand rupees and five paise only'],
  ] as const) {
    const [onPage = []] = pdfWords(await sharedPdf(page, await storeSent(owner, { lines: [priced(total)] })));
    const leftHalf = onPage.filter((word) => word.right < 310).map((word) => word.text);
    expect(leftHalf.join(' ')).toContain(words);
  }
});

test('1, 12, 40 and 200 lines with a long name and long notes: A4, whole rows, repeated headings, totals together', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const photoPath = await owner.upload(await plainJpeg(600, 600, 'teal'));
  const page = await showroom.openAs(owner);
  const longName = Array.from({ length: 25 }, (_, index) => `name${index}`.padEnd(7, 'n')).join(' ') + 'n';
  const notes = Array.from({ length: 400 }, (_, index) => `note${index}`.padEnd(9, 'n')).join(' ') + 'n';
  expect([longName.length, notes.length]).toEqual([200, 4000]);

  for (const count of [1, 12, 40, 200]) {
    const lines = Array.from({ length: count }, (_, index) => ({
      ...TILE_LINE,
      nameSnapshot: index === 0 ? longName : `start${index}`,
      note: `end${index}`,
      photoPath,
    }));
    const pdf = await sharedPdf(page, await storeSent(owner, { lines, notes, discountPct: 10 }));
    const texts = pdfPageTexts(pdf);
    const words = pdfWords(pdf);
    const pageOf = new Map(words.flatMap((onPage, index) => onPage.map((word) => [word.text, index] as const)));
    const images = pdfImages(pdf);

    expect(new Set(pdfPageSizes(pdf).map(String))).toEqual(new Set(['595,842']));
    expect(`${longName} ${notes}`.split(' ').filter((word) => !pageOf.has(word))).toEqual([]);
    expect(words.flat().filter((word) => word.left < 30 || word.right > 565 || word.bottom > 825)).toEqual([]);
    lines.forEach(({ nameSnapshot, note }, index) => {
      expect([pageOf.get(nameSnapshot.split(' ')[0]!), pageOf.get(note)]).toEqual(Array(2).fill(images[index]!.page - 1));
    });
    texts.forEach((text, index) => {
      expect(text).toMatch(/Test Tiles.*QT-000\d.*(end\d|note\d)/);
      expect(text).toContain(`Page ${index + 1} of ${texts.length}`);
      expect(text.includes('# ITEM QUANTITY')).toBe(/end\d/.test(text));
    });
    expect(texts.filter((text) => /Subtotal|Taxable|Total ₹/.test(text))).toEqual([
      expect.stringMatching(/end\d.*Subtotal.*Discount 10%.*Taxable amount.*GST 18%.*Total ₹/),
    ]);
  }
});

test('30 lines with photos of 1 MB make a file under 1 MB, and each photo keeps its shape', async () => {
  const owner = await signUpOwner(showroom.server.url);
  // Coloured grain the size of a thumbnail's pixel: the most that a thumbnail can weigh.
  async function grain(width: number, height: number): Promise<string> {
    const raw = { width: width / 4, height: height / 4, channels: 3 } as const;
    const picture = sharp(randomBytes(raw.width * raw.height * 3), { raw }).resize(width, height, { kernel: 'nearest' });
    const jpeg = await picture.jpeg({ quality: 55 }).toBuffer();
    expect(jpeg.length / (width / height)).toBeGreaterThan(600_000);
    return owner.upload(jpeg);
  }
  const paths = await Promise.all(Array.from({ length: 30 }, (_, index) => grain(index === 0 ? 400 : 1600, 1600)));
  const sent = await storeSent(owner, { lines: paths.map((photoPath) => ({ ...TILE_LINE, photoPath })) });
  const pdf = await sharedPdf(await showroom.openAs(owner), sent);

  expect(pdf.length).toBeLessThan(1_000_000);
  const images = pdfImages(pdf);
  expect(images).toHaveLength(30);
  images.forEach((image, index) => {
    expect(image.heightMm).toBeGreaterThan(25);
    expect(image.widthMm / image.heightMm).toBeCloseTo(index === 0 ? 0.25 : 1, 1);
    expect(image.pixelHeight).toBeGreaterThanOrEqual(160);
  });
});

test('Indian scripts are shaped as the browser shapes them and can be copied, and no script gives empty boxes', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const page = await showroom.openAs(owner);
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(...(/NotoSans([A-Za-z]+)/.exec(request.url())?.slice(1) ?? [])));
  const NAME_LINE = { left: 42, top: 122, width: 230, height: 16 };
  const nameOn = (pdf: Buffer) =>
    sharp(renderPdfPage(pdf, 1, 600, NAME_LINE))
      .trim({ threshold: 100 })
      .resize(300, 40, { fit: 'fill' })
      .toBuffer();
  const nameDifference = async (first: Buffer, second: Buffer) => pictureDifference(await nameOn(first), await nameOn(second));

  for (const [name, scripts] of [
    ['श्री टाइल्स', ['Devanagari']],
    ['પટેલ முருகன்', ['Gujarati', 'Tamil']],
    ['কৃষ্ণ ਸਿੰਘ ମହାନ୍ତି రెడ్డి ಲಕ್ಷ್ಮಿ കൃഷ്ണൻ', ['Bengali', 'Gurmukhi', 'Oriya', 'Telugu', 'Kannada', 'Malayalam']],
    ['Иванов Σοφία', []],
  ] as const) {
    const pdf = await sharedPdf(page, await storeSent(owner, {}, { name }));
    expect(new Set(fetched.splice(0))).toEqual(new Set(scripts));
    for (const word of name.split(' ')) expect(pdfText(pdf)).toContain(word);
    expect(await nameDifference(pdf, await printedPdf(page))).toBeLessThan(0.05);
  }

  // A private character, which no font has.
  const unknown = await sharedPdf(page, await storeSent(owner, {}, { name: '\u{10ABCD}' }));
  expect(await nameDifference(unknown, await printedPdf(page))).toBeGreaterThan(0.5);
  const asked = await sharedPdf(page, await storeSent(owner, {}, { name: '?' }));
  expect(await nameDifference(unknown, asked)).toBeLessThan(0.2);
});

test('a sent quotation and its PDF stay as they were when the product, the customer and the shop change', async () => {
  const owner = await signUpOwner(showroom.server.url, { terms: 'Half in advance.' });
  const [photoPath, otherPhoto] = await Promise.all(
    ['sienna', 'navy'].map(async (colour) => owner.upload(await plainJpeg(600, 600, colour))),
  );
  const productId = randomUUID();
  await owner.post('/products', { id: productId, name: 'Carrara Gloss', price: 50, photoPaths: [photoPath] });
  const sent = await storeSent(owner, { lines: [{ ...TILE_LINE, productId, photoPath }] });
  const before = await sharedPdf(await showroom.openAs(owner), sent);

  await owner.patch(`/products/${productId}`, { name: 'Renamed', price: 99, photoPaths: [otherPhoto], archived: true });
  await owner.patch(`/customers/${sent.customerId}`, { name: 'Renamed', address: 'Elsewhere' });
  const letterhead = { name: 'New Tiles', taxPct: 5, taxLabel: 'VAT', terms: 'All in advance.', logoPath: otherPhoto };
  await owner.patch(`/shops/${owner.shopId}`, { ...letterhead, timeZone: 'Pacific/Pago_Pago' });
  const page = await showroom.openAs(owner);
  const after = await sharedPdf(page, sent);

  expect(renderPdfPage(after, 1, 72).equals(renderPdfPage(before, 1, 72))).toBe(true);
  expect(await page.getByText(/Renamed|Elsewhere|VAT|All in advance/).count()).toBe(0);
  await page.getByText('Asha Rao', { exact: true }).last().waitFor();
});
