import type { Customer } from '@quotation/domain/records/customer';
import { useState } from 'react';
import { newId } from '@/services/newId';
import { changedOnly } from './changedOnly';
import { useForm, type Form } from './useForm';
import { useShopStore } from './useShopStore';

type TypedCustomer = Record<'name' | 'phone' | 'email' | 'address' | 'notes', string>;

export interface CustomerForm extends Form<TypedCustomer> {
  save: () => void;
}

interface CustomerFormOptions {
  /** The customer to edit. Without one, saving adds a customer. */
  customer?: Customer;
  /** What a new customer's fields start with, such as the name that was searched for. */
  start?: Partial<TypedCustomer>;
  onSaved: (customer: Customer) => void;
}

export function useCustomerForm({ customer, start, onSaved }: CustomerFormOptions): CustomerForm {
  const store = useShopStore();
  const [id] = useState(newId);
  const from = customer ?? start;
  const form = useForm<TypedCustomer>({
    name: from?.name ?? '',
    phone: from?.phone ?? '',
    email: from?.email ?? '',
    address: from?.address ?? '',
    notes: from?.notes ?? '',
  });
  const write = (values: TypedCustomer): Promise<Customer> =>
    customer ? store.update('customers', customer.id, changedOnly(form, values)) : store.create('customers', { ...values, id });
  return { ...form, save: () => void form.submit(async (values) => onSaved(await write(values))) };
}
