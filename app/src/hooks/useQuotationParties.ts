import type { Addressee } from '@quotation/domain/records/customer';
import type { Letterhead } from '@quotation/domain/records/shop';
import type { Row } from '@/services/sync/types';
import { useRow } from './useRow';
import { useShop } from './useShop';

/** The shop and the customer as they were when the quotation was sent, or as they are now for a draft. */
export function useQuotationParties(quotation: Row<'quotations'>): { shop: Letterhead; customer: Addressee | undefined } {
  const shop = useShop();
  const customer = useRow('customers', quotation.customerId);
  return { shop: quotation.shopSnapshot ?? shop, customer: quotation.customerSnapshot ?? customer };
}
