import { showDate } from '@quotation/domain/calendar';
import { showMoney } from '@quotation/domain/money';
import { showDocumentNumber } from '@quotation/domain/numbering';
import { balanceOf, isFinishedOrder, isOpenOrder } from '@quotation/domain/records/purchaseOrder';
import { showDay } from '@quotation/domain/shopTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WriteMark } from '@/components/sync/WriteMark';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Hairline, HStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useShop } from '@/hooks/useShop';
import type { Row } from '@/services/sync/types';
import { StagePill } from './StagePill';

export function PurchaseOrderTile({ order }: { order: Row<'purchase-orders'> }): ReactElement {
  const navigation = useNavigation();
  const { currency, timeZone } = useShop();
  const due = isOpenOrder(order) && order.deliveryDate;
  return (
    <Card onPress={() => navigation.navigate('PurchaseOrder', { id: order.id })} gap={space.sm}>
      <HStack>
        <Txt grow variant="amount" numberOfLines={1} color={order.number ? palette.accent : palette.inkMuted}>
          {showDocumentNumber(order.number)}
        </Txt>
        <StagePill stage={order.status} />
      </HStack>
      <HStack>
        <Icon name="person-outline" size={16} />
        <Txt grow numberOfLines={1}>
          {order.customerSnapshot.name}
        </Txt>
        <Txt variant="amount">{showMoney(order.total, currency)}</Txt>
      </HStack>
      <Hairline />
      <HStack wrap justify="space-between">
        <HStack>
          <Icon name={due ? 'cube-outline' : 'calendar-outline'} size={16} />
          <Txt variant="meta">{due ? `Deliver ${showDate(due)}` : showDay(order.createdAt, timeZone)}</Txt>
        </HStack>
        {!isFinishedOrder(order) && <Txt variant="meta">{`Balance ${showMoney(balanceOf(order), currency)}`}</Txt>}
      </HStack>
      <WriteMark compact resource="purchase-orders" id={order.id} />
    </Card>
  );
}
