import { ORDER_STAGES, type OrderStage } from '@quotation/domain/records/purchaseOrder';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { PurchaseOrderTile } from '@/components/orders/PurchaseOrderTile';
import { STAGE_LOOKS } from '@/components/orders/StagePill';
import { OlderOnes } from '@/components/sync/OlderOnes';
import { Chips, statusChoices } from '@/components/ui/Choices';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { PageList } from '@/components/ui/PageList';
import { useHistory } from '@/hooks/useHistory';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function PurchaseOrderListScreen(): ReactElement {
  const navigation = useNavigation();
  const [status, setStatus] = useState<OrderStage | null>(null);
  const { items, older } = useHistory('purchase-orders', { status });
  const listed = useMemo(() => (status ? items.filter((order) => order.status === status) : items), [items, status]);
  const { firstSync } = useSyncStatus();
  // The server knows of older orders, and the device of those that it has not sent yet.
  const countOf = (stage: OrderStage): number =>
    Math.max(items.filter((order) => order.status === stage).length, older.counts?.[stage] ?? 0);

  function emptyState(): ReactElement | undefined {
    if (firstSync) return <Loading what="Getting the shop's orders" />;
    if (older.loading || older.problem) return undefined;
    if (status) {
      return (
        <EmptyState
          icon="funnel-outline"
          title={`No ${status} orders`}
          action={{ title: 'Show all', onPress: () => setStatus(null) }}
        />
      );
    }
    return (
      <EmptyState
        icon="cart-outline"
        title="No purchase orders yet"
        hint="When a customer accepts a quotation, open it and tap Create purchase order."
        action={{ title: 'Open quotations', onPress: () => navigation.navigate('Tabs', { screen: 'Quotations' }, { pop: true }) }}
      />
    );
  }

  return (
    <Page
      title="Purchase orders"
      scroll={false}
      toolbar={
        <Chips label="Status" choices={statusChoices(ORDER_STAGES, STAGE_LOOKS, countOf)} value={status} onChange={setStatus} />
      }
    >
      <PageList
        key={status}
        items={listed}
        render={(order) => <PurchaseOrderTile order={order} />}
        empty={emptyState()}
        footer={<OlderOnes older={older} what="orders" />}
        onEndReached={older.loadMore}
      />
    </Page>
  );
}
