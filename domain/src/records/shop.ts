import type { Instant } from '../calendar';
import type { ShopInput, ShopPatch } from '../schemas/shop';
import { stamped, withChanges, type Stamped } from './record';

/** The shop as a quotation prints it. */
export interface Letterhead {
  name: string;
  currency: string;
  address: string | null;
  phone: string | null;
  taxId: string | null;
  taxLabel: string;
  logoPath: string | null;
  terms: string | null;
  timeZone: string;
}

export interface Shop extends Stamped, Letterhead {
  taxPct: number;
  quotePrefix: string;
  nextQuoteNo: number;
  nextOrderNo: number;
  validityDays: number;
  wastagePct: number;
}

const EDITABLE = [
  'name',
  'currency',
  'taxPct',
  'quotePrefix',
  'timeZone',
  'address',
  'phone',
  'taxId',
  'logoPath',
  'terms',
  'validityDays',
  'wastagePct',
] as const;

function usualTaxLabel(currency: string): string {
  return currency === 'INR' ? 'GST' : 'Tax';
}

export function newShop(input: ShopInput, now: Instant): Shop {
  const blank: Shop = {
    ...stamped(input, now),
    name: input.name,
    currency: 'INR',
    taxPct: 0,
    quotePrefix: 'QT-',
    nextQuoteNo: 1,
    nextOrderNo: 1,
    timeZone: 'Asia/Kolkata',
    address: null,
    phone: null,
    taxId: null,
    taxLabel: usualTaxLabel('INR'),
    logoPath: null,
    terms: null,
    validityDays: 15,
    wastagePct: 0,
  };
  return patchedShop(blank, input);
}

/** The caller refuses a new currency once the shop has a product. */
export function patchedShop(shop: Shop, patch: ShopPatch): Shop {
  const changed = withChanges(shop, patch, EDITABLE);
  const ownLabel = shop.taxLabel === usualTaxLabel(shop.currency) ? null : shop.taxLabel;
  return { ...changed, taxLabel: (patch.taxLabel === undefined ? ownLabel : patch.taxLabel) ?? usualTaxLabel(changed.currency) };
}

export function letterheadOf({
  name,
  currency,
  address,
  phone,
  taxId,
  taxLabel,
  logoPath,
  terms,
  timeZone,
}: Letterhead): Letterhead {
  return { name, currency, address, phone, taxId, taxLabel, logoPath, terms, timeZone };
}
