import { showMoney } from '@quotation/domain/money';
import { showDocumentNumber } from '@quotation/domain/numbering';
import { statusOn } from '@quotation/domain/records/quotationStatus';
import { showDay } from '@quotation/domain/shopTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WriteMark } from '@/components/sync/WriteMark';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Hairline, HStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useQuotationParties } from '@/hooks/useQuotationParties';
import { useShopStore } from '@/hooks/useShopStore';
import { useToday } from '@/hooks/useToday';
import type { Row } from '@/services/sync/types';
import { ExpiryMark } from './ExpiryMark';
import { QuotationStatusPill } from './QuotationStatusPill';

export function QuotationListCard({ quotation }: { quotation: Row<'quotations'> }): ReactElement {
  const { shop, customer } = useQuotationParties(quotation);
  const today = useToday();
  const navigation = useNavigation();
  const store = useShopStore();

  /** A draft opens in the editor, unless it has a refused change, which is settled on its detail screen. */
  function open(): void {
    const { id, status } = quotation;
    const editable = status === 'draft' && store.writeState('quotations', id).state !== 'failed';
    navigation.navigate(editable ? 'Editor' : 'Quotation', { id });
  }

  return (
    <Card onPress={open} gap={space.sm}>
      <HStack>
        <Txt grow variant="amount" numberOfLines={1} color={quotation.number ? palette.accent : palette.inkMuted}>
          {showDocumentNumber(quotation.number)}
        </Txt>
        <QuotationStatusPill status={statusOn(quotation, today)} />
      </HStack>
      <Hairline />
      <HStack>
        <Icon name="person-outline" size={16} />
        <Txt grow numberOfLines={1} color={customer ? palette.ink : palette.inkMuted}>
          {customer?.name ?? 'No customer yet'}
        </Txt>
        <ExpiryMark quotation={quotation} />
      </HStack>
      <Hairline />
      <HStack>
        <Icon name="calendar-outline" size={16} />
        <Txt grow variant="meta">
          {showDay(quotation.createdAt, shop.timeZone)}
        </Txt>
        <Txt variant="amount" color={palette.accent}>
          {showMoney(quotation.total, shop.currency)}
        </Txt>
      </HStack>
      <WriteMark compact resource="quotations" id={quotation.id} />
    </Card>
  );
}
