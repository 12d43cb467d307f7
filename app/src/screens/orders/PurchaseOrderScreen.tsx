import { showDate } from '@quotation/domain/calendar';
import { showMoney } from '@quotation/domain/money';
import { balanceOf, isFinishedOrder, type PurchaseOrder } from '@quotation/domain/records/purchaseOrder';
import { showDay } from '@quotation/domain/shopTime';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ContactFacts } from '@/components/customers/ContactFacts';
import { AdvanceSheet } from '@/components/orders/AdvanceSheet';
import { StageButtons } from '@/components/orders/StageButtons';
import { StagePill } from '@/components/orders/StagePill';
import { QuotedLines } from '@/components/quotations/QuotedLines';
import { WriteMark } from '@/components/sync/WriteMark';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconFact, LabelledFact } from '@/components/ui/Facts';
import { BottomLine } from '@/components/ui/Figures';
import { MenuRow } from '@/components/ui/MenuRow';
import { NotHere } from '@/components/ui/NotHere';
import { NumberHeading } from '@/components/ui/NumberHeading';
import { Page } from '@/components/ui/Page';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stacks';
import { TotalsTable } from '@/components/ui/TotalsTable';
import type { ScreenProps } from '@/constants/routes';
import { space } from '@/constants/theme';
import { useRecord } from '@/hooks/useRecord';
import { useShop } from '@/hooks/useShop';

function Payment({ order, currency }: { order: PurchaseOrder; currency: string }): ReactElement {
  const [editing, setEditing] = useState(false);
  return (
    <Card gap={space.sm}>
      <VStack gap={space.sm} role="group" aria-label="Payment and delivery">
        <LabelledFact label="Delivery date" value={order.deliveryDate ? showDate(order.deliveryDate) : 'Not set'} />
        <LabelledFact label="Order total" value={showMoney(order.total, currency)} />
        <LabelledFact label="Advance" value={showMoney(order.advance, currency)} />
        {order.status !== 'cancelled' && <BottomLine label="Balance" figure={showMoney(balanceOf(order), currency)} />}
      </VStack>
      {!isFinishedOrder(order) && (
        <Button compact kind="tint" icon="create-outline" title="Set advance and delivery" onPress={() => setEditing(true)} />
      )}
      {editing && <AdvanceSheet order={order} onClose={() => setEditing(false)} />}
    </Card>
  );
}

function OrderSections({ order }: { order: PurchaseOrder }): ReactElement {
  const navigation = useNavigation();
  const { currency, timeZone } = useShop();
  return (
    <>
      <WriteMark resource="purchase-orders" id={order.id} />
      <Card gap={space.sm}>
        <NumberHeading label="Order number and status" number={order.number} note={showDay(order.createdAt, timeZone)}>
          <StagePill stage={order.status} />
        </NumberHeading>
        <IconFact icon="person-outline" text={order.customerSnapshot.name} />
        <ContactFacts customer={order.customerSnapshot} />
      </Card>
      <StageButtons order={order} />
      <SectionHeading title="Payment and delivery" />
      <Payment order={order} currency={currency} />
      <QuotedLines lines={order.lines} taxPct={order.taxPct} currency={currency} />
      <SectionHeading title="Totals" />
      <Card>
        <TotalsTable footer={order} currency={currency} taxLabel={order.taxLabel} />
      </Card>
      <MenuRow
        title={order.quotationNumber ? `Quotation ${order.quotationNumber}` : 'Quotation'}
        hint="What this order was made from"
        icon="document-text-outline"
        onPress={() => navigation.navigate('Quotation', { id: order.quotationId }, { pop: true })}
      />
    </>
  );
}

export function PurchaseOrderScreen({ route }: ScreenProps<'PurchaseOrder'>): ReactElement {
  const { id } = route.params;
  const found = useRecord('purchase-orders', id);
  return (
    <Page title="Purchase order">
      {found.state === 'ready' ? (
        <OrderSections key={id} order={found.record} />
      ) : (
        <NotHere state={found.state} what="purchase order" />
      )}
    </Page>
  );
}
