import { randomUUID } from 'node:crypto';
import { LIMITS } from '@quotation/domain/limits';
import { newQuotation, type QuotationContent } from '@quotation/domain/records/quotation';
import { newShop } from '@quotation/domain/records/shop';
import { UNITS } from '@quotation/domain/units';
import fc from 'fast-check';
import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import type { Printable } from '@/services/documents/quotation/printable';
import { inlinePhoto } from '@/platform/documentPhoto';
import { quotationHtml } from '@/services/documents/quotation/quotationHtml';
import { launchChromium } from '../support/browser';
import { TILE_LINE } from '../support/quotationSamples';
import { plainJpeg } from '../support/shopSamples';

// The phone's HTML, made with nothing to measure it, and then laid out by a real engine.

vi.mock('@/platform/assetBase64', async () => {
  const { readFile } = await import('node:fs/promises');
  return {
    assetBase64: (path: string) => readFile(path.replace(/^\/@fs/, '').replace(/^\/(app|node_modules)\//, '$1/'), 'base64'),
  };
});

const NOW = '2027-01-06T06:00:00.000Z';
let browser: Browser;
let page: Page;
let photos: Map<string, DocumentPhoto>;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
  photos = new Map([['wide.jpg', inlinePhoto((await plainJpeg(400, 100, 'tan')).toString('base64'))]]);
});
afterAll(() => browser.close());

function printable(content: Partial<QuotationContent>, letterhead = {}, customer = {}, number = 'QT-0042'): Printable {
  const shop = newShop({ id: randomUUID(), name: 'Test Tiles', taxPct: 18, ...letterhead }, NOW);
  const quotation = { ...newQuotation({ id: randomUUID(), ...content }, { shop, uid: 'u', now: NOW }), number };
  return {
    quotation,
    shop,
    customer: { name: 'Asha Rao', phone: '', email: null, address: null, ...customer },
    date: '2027-01-06',
  };
}

/** Whatever sticks out of the box that holds it. */
async function overflows(document: Printable): Promise<string[]> {
  await page.setContent(await quotationHtml(document, photos));
  return page.evaluate(async () => {
    await window.document.fonts.ready;
    const found: string[] = [];
    for (const element of window.document.querySelectorAll('.flow *:not(svg, path), .foot *')) {
      const own = element.getBoundingClientRect();
      const room = element.parentElement!.getBoundingClientRect();
      const tooWide = element.scrollWidth > element.clientWidth + 2 && !element.matches('.solid');
      if (tooWide || own.right > room.right + 1 || own.bottom > room.bottom + 1 || own.top < room.top - 1) {
        found.push(`${element.className}: ${element.textContent.trim().slice(0, 60)}`);
      }
    }
    return found;
  });
}

const WORDS = [
  'Statuario',
  'WWWWWWWW',
  '600x1200',
  '1/2"',
  '<b>&',
  'श्री टाइल्स',
  'द्विवेदी',
  'પટેલ',
  'முருகன்',
  'கொடுமுடி',
  'কৌশিক',
  'ਢਿੱਲੋਂ',
  'ମହାନ୍ତି',
  'వెంకటేశ్వర్లు',
  'ಕೃಷ್ಣಮೂರ್ತಿ',
  'ട്രേഡേഴ്സ്',
  'محمد',
  '王小明',
  '😀',
  ' ',
  ' ',
  ' ',
  '\n',
];
const text = (most: number) =>
  fc
    .integer({ min: 1, max: most })
    .chain((length) =>
      fc.array(fc.constantFrom(...WORDS), { minLength: Math.ceil(length / 8), maxLength: Math.ceil(length / 8) }),
    )
    .map((words) => `A${words.join('')}`.slice(0, most));
const maybe = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined, freq: 2 });

test('no text leaves its box and no box leaves its page, whatever is typed', async () => {
  const line = fc.record({
    nameSnapshot: text(200),
    sku: maybe(text(40)),
    room: maybe(fc.constantFrom('Hall', 'रसोई घर', 'W'.repeat(200))),
    note: maybe(text(500)),
    photoPath: maybe(fc.constantFrom('wide.jpg', 'lost.jpg')),
    unit: fc.constantFrom(...UNITS),
    unitPrice: fc.constantFrom(0, 58, 1111.11, 99_999.99),
    coverageSqftPerBox: fc.constant(15.5),
    piecesPerBox: fc.constant(4),
    qty: fc.constantFrom(1, 356.5, 11_111.1111),
    areaSqm: maybe(fc.constantFrom(14.4, 1000)),
    lineDiscountPct: maybe(fc.constantFrom(5, 12.3456)),
    taxPct: maybe(fc.constantFrom(0, 5)),
    priceIncludesTax: fc.boolean(),
  });
  const content = fc.record({
    lines: fc.array(line, { maxLength: 20, size: 'max' }),
    notes: maybe(text(4000)),
    discountPct: fc.nat(50),
  });
  const shop = fc.record({
    name: text(200),
    address: maybe(text(500)),
    terms: maybe(text(4000)),
    logoPath: maybe(fc.constant('wide.jpg')),
    currency: fc.constantFrom('INR', 'AED'),
  });
  const customer = fc.record({ name: text(200), address: maybe(text(500)) });
  await fc.assert(
    fc.asyncProperty(content, shop, customer, async (...parts) => {
      expect(await overflows(printable(...parts))).toEqual([]);
    }),
    { seed: 4, numRuns: 15, endOnFailure: true },
  );
});

test('nothing overflows with every field at its limit, in the widest letter', async () => {
  const widest = (length: number) => 'W'.repeat(length);
  const name = widest(LIMITS.name);
  const names = { nameSnapshot: name, sku: name, brand: name, size: name, finish: name, room: name };
  const full = { ...names, unit: 'sqft', photoPath: 'wide.jpg', lineDiscountPct: 12.3456, priceIncludesTax: true } as const;
  const lines = [
    { ...full, qty: 9_999.9999, unitPrice: 99_999_999.99, note: widest(LIMITS.notes) },
    { ...full, qty: 999_999.9999, unitPrice: 1, coverageSqftPerBox: 0.0001 },
    ...Array.from({ length: 60 }, (_, index) => ({ ...TILE_LINE, taxPct: index + 0.1234 })),
  ];
  const address = 'W\n'.repeat(LIMITS.address / 2);
  const contact = { name, address, phone: widest(LIMITS.phone) };
  const shop = { ...contact, taxId: name, taxLabel: widest(LIMITS.prefix), logoPath: 'wide.jpg', terms: 'W\n'.repeat(200) };
  const customer = { ...contact, address: widest(LIMITS.address), email: widest(LIMITS.email) };
  const document = printable(
    { lines, discountPct: 1, notes: widest(LIMITS.notes) },
    shop,
    customer,
    `${widest(LIMITS.prefix)}0001`,
  );
  expect(await overflows(document)).toEqual([]);
});

test('columns and blocks with nothing to say are left out', async () => {
  await page.setContent(await quotationHtml(printable({ lines: [TILE_LINE], taxPct: 0 }), photos));
  const words = await page.locator('body').innerText();
  expect(words).toContain('QUANTITY');
  expect(words).not.toMatch(/DISC|SITE|NOTES|TERMS|GST|Other items|No photo|You save|Round off|null|undefined/);
});
