import type { Customer } from '@quotation/domain/records/customer';
import type { ReactElement } from 'react';
import { WriteMark } from '@/components/sync/WriteMark';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/theme';

export function CustomerRow({ customer, onPress }: { customer: Customer; onPress: () => void }): ReactElement {
  const details = [customer.phone, customer.address?.replace(/\s+/g, ' ')].filter(Boolean).join(' · ');
  return (
    <Card onPress={onPress} gap={space.sm}>
      <HStack gap={space.md}>
        <IconTile round name="person-outline" />
        <VStack grow gap={0}>
          <Txt variant="amount" numberOfLines={1}>
            {customer.name}
          </Txt>
          {details !== '' && (
            <Txt variant="meta" numberOfLines={1}>
              {details}
            </Txt>
          )}
        </VStack>
        <Icon name="chevron-forward" size={18} />
      </HStack>
      <WriteMark compact resource="customers" id={customer.id} />
    </Card>
  );
}
