import type { Customer } from '@quotation/domain/records/customer';
import type { ReactElement } from 'react';
import { WriteMark } from '@/components/sync/WriteMark';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stacks';
import { space } from '@/constants/theme';
import { CustomerName } from './CustomerName';

export function CustomerRow({ customer, onPress }: { customer: Customer; onPress: () => void }): ReactElement {
  return (
    <Card onPress={onPress} gap={space.sm}>
      <HStack gap={space.md}>
        <IconTile round name="person-outline" />
        <CustomerName customer={customer} />
        <Icon name="chevron-forward" size={18} />
      </HStack>
      <WriteMark compact resource="customers" id={customer.id} />
    </Card>
  );
}
