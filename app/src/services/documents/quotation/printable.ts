import type { CalendarDate } from '@quotation/domain/calendar';
import { shortReference } from '@quotation/domain/numbering';
import type { Addressee } from '@quotation/domain/records/customer';
import type { Quotation } from '@quotation/domain/records/quotation';
import { reachedAt } from '@quotation/domain/records/quotationStatus';
import type { Letterhead } from '@quotation/domain/records/shop';
import { dayOf } from '@quotation/domain/shopTime';
import type { DocumentPhoto } from '@/platform/documentPhoto';

/** All that the pages say. One that is still a draft is marked as such. */
export interface Printable {
  quotation: Quotation;
  shop: Letterhead;
  /** Null only on a draft. */
  customer: Addressee | null;
  date: CalendarDate;
}

/** By path. A photo that is not here prints as a placeholder. */
export type PhotoSet = ReadonlyMap<string, DocumentPhoto>;

/** A sent quotation prints what was frozen with it. Only a draft takes the shop, the customer and the date as they are now. */
export function printableOf(quotation: Quotation, now: Omit<Printable, 'quotation'>): Printable {
  const shop = quotation.shopSnapshot ?? now.shop;
  const sentAt = reachedAt(quotation, 'sent');
  return {
    quotation,
    shop,
    customer: quotation.customerSnapshot ?? now.customer,
    date: sentAt ? dayOf(sentAt, shop.timeZone) : now.date,
  };
}

export function photoPathsOf({ quotation, shop }: Printable): string[] {
  return [...new Set([shop.logoPath, ...quotation.lines.map((line) => line.photoPath)].flatMap((path) => path ?? []))];
}

/** Refused by some file system, or by the URI parser behind Android's files. */
const UNSAFE_IN_FILE_NAMES = /[\0-\x1F\x7F-\x9F\\/:*?"<>|%#[\]{}^`\u200E\u200F\u202A-\u202E\u2066-\u2069]+/g;
/** A file name has at most 255 bytes, and a character up to 4. */
const NAME_CHARACTERS = 60;

/** `QT-0042 Asha Rao`: the document's title and its file's name. */
export function titleOf({ quotation, customer }: Printable): string {
  const words = `${quotation.number ?? `Quotation ${shortReference(quotation.id)}`} ${customer?.name ?? ''}`;
  const safe = words.replace(/\s+/g, ' ').replace(UNSAFE_IN_FILE_NAMES, '-');
  return [...safe]
    .slice(0, NAME_CHARACTERS)
    .join('')
    .replace(/^[\s.-]+|[\s.-]+$/g, '');
}
