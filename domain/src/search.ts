import { plainCharacters } from './digits';
import { shortReference } from './numbering';
import type { Customer } from './records/customer';
import type { Product } from './records/product';

// A record matches when its search text holds every word of the query. The device and the server both search this way.

const NOT_ASCII = /[^ -~]/;
const PHONE_LIKE = /^\+?[\d\s()-]{6,}$/;

function fold(text: string): string {
  const ascii = NOT_ASCII.test(text)
    ? plainCharacters(text)
        .normalize('NFKD')
        .replace(/[\u0300-\u036F]/g, '')
    : text;
  return ascii.toLowerCase().replace(/(\d["']?)\s*[x×*]\s*(?=\d|$)/g, '$1x');
}

function searchText(parts: readonly (string | null | undefined)[]): string {
  return fold(parts.filter(Boolean).join(' | '));
}

export function queryWords(query: string): string[] {
  // A pasted phone number may have a country code or trunk zero that the stored one lacks.
  const digits = plainCharacters(query).replace(/\D/g, '');
  if (digits.length >= 10 && PHONE_LIKE.test(plainCharacters(query).trim())) return [digits.slice(-10)];
  return fold(query).split(/\s+/).filter(Boolean);
}

export function matchesAll(text: string, words: readonly string[]): boolean {
  return words.every((word) => text.includes(word));
}

export function productSearchText(product: Pick<Product, 'name' | 'sku' | 'brand' | 'size' | 'finish'>): string {
  return searchText([product.name, product.sku, product.sku.replace(/[\s-]/g, ''), product.brand, product.size, product.finish]);
}

type Contact = Pick<Customer, 'name' | 'phone'>;

export function customerSearchText({ name, phone }: Contact): string {
  return searchText([name, phone, plainCharacters(phone).replace(/\D/g, '')]);
}

/** For quotations and purchase orders. */
export function documentSearchText(
  document: { id: string; number: string | null; printedAsId?: string | null },
  customer: Contact | null | undefined,
): string {
  const references = [document.id, document.printedAsId].flatMap((id) => (id ? [shortReference(id), id.slice(0, 8)] : []));
  return `${searchText([document.number, ...references])} | ${customer ? customerSearchText(customer) : ''}`;
}
