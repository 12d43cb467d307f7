import type { Quotation } from '@quotation/domain/records/quotation';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { HStack } from '@/components/ui/Stacks';
import { useAction } from '@/hooks/useAction';
import { useRow } from '@/hooks/useRow';
import { useShopStore } from '@/hooks/useShopStore';
import { newId } from '@/services/newId';

/** An accepted quotation has one purchase order at most. */
export function OrderButtons({ quotation }: { quotation: Quotation }): ReactElement {
  const store = useShopStore();
  const navigation = useNavigation();
  const { busy, run } = useAction();
  const { purchaseOrderId } = quotation;
  const order = useRow('purchase-orders', purchaseOrderId);
  const open = (id: string): void => navigation.navigate('PurchaseOrder', { id });
  const create = async (): Promise<void> =>
    open((await store.create('purchase-orders', { id: newId(), quotationId: quotation.id })).id);
  return (
    <HStack wrap align="stretch">
      <Button
        style={styles.button}
        icon={purchaseOrderId ? undefined : 'cart-outline'}
        title="Create purchase order"
        busy={busy}
        disabled={purchaseOrderId !== null}
        onPress={() => void run(create)}
      />
      {purchaseOrderId !== null && (
        <Button
          kind="outline"
          style={styles.button}
          title={`Open ${order?.number ?? 'the order'}`}
          onPress={() => open(purchaseOrderId)}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
