import { showMoney } from '@quotation/domain/money';
import { statusOn } from '@quotation/domain/records/quotationStatus';
import { showDay } from '@quotation/domain/shopTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WriteMark } from '@/components/sync/WriteMark';
import { Card } from '@/components/ui/Card';
import { CardFact } from '@/components/ui/CardFact';
import { NumberRow } from '@/components/ui/NumberHeading';
import { Hairline, Spread } from '@/components/ui/Stacks';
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
      <NumberRow number={quotation.number}>
        <QuotationStatusPill status={statusOn(quotation, today)} />
      </NumberRow>
      <Hairline />
      <Spread>
        <CardFact icon="person-outline" color={customer ? palette.ink : palette.inkMuted}>
          {customer?.name ?? 'No customer yet'}
        </CardFact>
        <ExpiryMark quotation={quotation} />
      </Spread>
      <Hairline />
      <Spread>
        <CardFact icon="calendar-outline" variant="meta">
          {showDay(quotation.createdAt, shop.timeZone)}
        </CardFact>
        <Txt variant="amount" color={palette.accent}>
          {showMoney(quotation.total, shop.currency)}
        </Txt>
      </Spread>
      <WriteMark compact resource="quotations" id={quotation.id} />
    </Card>
  );
}
