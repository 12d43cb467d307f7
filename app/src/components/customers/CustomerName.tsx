import type { Customer } from '@quotation/domain/records/customer';
import type { ReactElement } from 'react';
import { VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';

type Named = Pick<Customer, 'name'> & Partial<Pick<Customer, 'phone' | 'address'>>;

export function contactLine({ phone, address }: Named): string {
  return [phone, address?.replace(/\s+/g, ' ')].filter(Boolean).join(' · ');
}

/** The name over the phone and address, in the free width of a row. */
export function CustomerName({ customer }: { customer: Named }): ReactElement {
  const contact = contactLine(customer);
  return (
    <VStack grow gap={0}>
      <Txt variant="amount" numberOfLines={1}>
        {customer.name}
      </Txt>
      {contact !== '' && (
        <Txt variant="meta" numberOfLines={1}>
          {contact}
        </Txt>
      )}
    </VStack>
  );
}
