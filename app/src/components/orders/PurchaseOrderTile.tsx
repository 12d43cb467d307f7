import { showDate } from '@quotation/domain/calendar';
import { showMoney } from '@quotation/domain/money';
import { balanceOf, isFinishedOrder, isOpenOrder } from '@quotation/domain/records/purchaseOrder';
import { showDay } from '@quotation/domain/shopTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WriteMark } from '@/components/sync/WriteMark';
import { Card } from '@/components/ui/Card';
import { CardFact } from '@/components/ui/CardFact';
import { NumberRow } from '@/components/ui/NumberHeading';
import { Hairline, Spread } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/theme';
import { useShop } from '@/hooks/useShop';
import type { Row } from '@/services/sync/types';
import { StagePill } from './StagePill';

export function PurchaseOrderTile({ order }: { order: Row<'purchase-orders'> }): ReactElement {
  const navigation = useNavigation();
  const { currency, timeZone } = useShop();
  const due = isOpenOrder(order) && order.deliveryDate;
  return (
    <Card onPress={() => navigation.navigate('PurchaseOrder', { id: order.id })} gap={space.sm}>
      <NumberRow number={order.number}>
        <StagePill stage={order.status} />
      </NumberRow>
      <Spread>
        <CardFact icon="person-outline">{order.customerSnapshot.name}</CardFact>
        <Txt variant="amount">{showMoney(order.total, currency)}</Txt>
      </Spread>
      <Hairline />
      <Spread>
        <CardFact icon={due ? 'cube-outline' : 'calendar-outline'} variant="meta">
          {due ? `Deliver ${showDate(due)}` : showDay(order.createdAt, timeZone)}
        </CardFact>
        {!isFinishedOrder(order) && <Txt variant="meta">{`Balance ${showMoney(balanceOf(order), currency)}`}</Txt>}
      </Spread>
      <WriteMark compact resource="purchase-orders" id={order.id} />
    </Card>
  );
}
