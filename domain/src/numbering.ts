export const ORDER_PREFIX = 'PO-';
const PENDING_NUMBER = 'Pending number';

export function documentNumber(prefix: string, counter: number): string {
  return prefix + String(counter).padStart(4, '0');
}

export function showDocumentNumber(number: string | null): string {
  return number ?? PENDING_NUMBER;
}

/** `3F9A-21C7`: printed on every PDF, so that one made before its number existed can be found. */
export function shortReference(id: string): string {
  return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}
