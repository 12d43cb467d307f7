import { newCustomer, patchedCustomer, type Customer } from '@quotation/domain/records/customer';
import type { CustomerInput, CustomerPatch } from '@quotation/domain/schemas/customer';
import { draftIdsOfCustomer, setSearchText } from '../db/documents';
import { present } from './refusals';
import { indexedSearchText } from './searchText';
import type { Saved, ShopWrite } from './shopWrite';

export function addCustomer(write: ShopWrite, input: CustomerInput): Promise<Saved<Customer>> {
  return write.insert('customers', newCustomer(input, write), {});
}

/** A draft is found by its customer's current name and phone, and a sent quotation by the ones that it printed. */
export async function editCustomer(write: ShopWrite, stored: Customer, patch: CustomerPatch): Promise<Saved<Customer>> {
  const customer = patchedCustomer(stored, patch);
  if (customer.name !== stored.name || customer.phone !== stored.phone) {
    for (const id of await draftIdsOfCustomer(write.tx, write.shop.id, customer.id)) {
      await setSearchText(write.tx, write.shop.id, id, indexedSearchText(present(await write.find('quotations', id)), customer));
    }
  }
  return write.update('customers', customer, {});
}
