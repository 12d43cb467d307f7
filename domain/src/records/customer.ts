import { invalid, type RuleError } from '../errors';
import type { CustomerInput, CustomerPatch } from '../schemas/customer';
import { stamped, withChanges, type ShopRecord, type Writer } from './record';

/** The customer as a quotation prints them. */
export interface Addressee {
  name: string;
  /** Blank for a customer who would not give one. */
  phone: string;
  email: string | null;
  address: string | null;
}

export interface Customer extends ShopRecord, Addressee {
  notes: string | null;
}

export function newCustomer(input: CustomerInput, { shop, now }: Writer): Customer {
  return patchedCustomer(
    { ...stamped(input, now), shopId: shop.id, name: input.name, phone: '', email: null, address: null, notes: null },
    input,
  );
}

export function patchedCustomer(customer: Customer, patch: CustomerPatch): Customer {
  return withChanges(customer, patch, ['name', 'phone', 'email', 'address', 'notes']);
}

export function unknownCustomer(): RuleError {
  return invalid('customerId', 'That customer is not in this shop');
}

export function addresseeOf({ name, phone, email, address }: Addressee): Addressee {
  return { name, phone, email, address };
}
