import type { Addressee } from '@quotation/domain/records/customer';
import type { ReactElement } from 'react';
import { IconFact } from '@/components/ui/Facts';

export function ContactFacts({ customer }: { customer: Addressee }): ReactElement {
  return (
    <>
      <IconFact icon="call-outline" text={customer.phone} />
      <IconFact icon="mail-outline" text={customer.email} />
      <IconFact icon="location-outline" text={customer.address} />
    </>
  );
}
