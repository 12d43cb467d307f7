import { showMoney } from '@quotation/domain/money';
import { balanceOf, type PurchaseOrder } from '@quotation/domain/records/purchaseOrder';
import { readNumber, typedText } from '@quotation/domain/typedNumber';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { NumberField } from '@/components/ui/TextField';
import { changedOnly } from '@/hooks/changedOnly';
import { useForm } from '@/hooks/useForm';
import { guardedClose } from '@/hooks/useLeaveGuard';
import { useShop } from '@/hooks/useShop';
import { useShopStore } from '@/hooks/useShopStore';

function balanceHint(total: number, typed: string, currency: string): string {
  const reading = readNumber(typed, 'amount', 'Advance');
  const balance = reading.ok ? balanceOf({ total, advance: reading.value ?? 0 }) : -1;
  return balance < 0 ? `Up to ${showMoney(total, currency)}` : `Leaves ${showMoney(balance, currency)} to pay`;
}

export function AdvanceSheet({ order, onClose }: { order: PurchaseOrder; onClose: () => void }): ReactElement {
  const store = useShopStore();
  const { currency } = useShop();
  const form = useForm({ advance: typedText(order.advance || null), deliveryDate: order.deliveryDate });
  const save = (): void =>
    void form.submit(async ({ deliveryDate }, number) => {
      const advance = number('advance', 'amount', 'Advance') ?? 0;
      await store.update('purchase-orders', order.id, changedOnly(form, { advance, deliveryDate }));
      onClose();
    });
  return (
    <Sheet
      title="Advance and delivery"
      onClose={guardedClose(form, onClose)}
      footer={<Button title="Save" busy={form.busy} onPress={save} />}
    >
      <NumberField
        label="Advance"
        placeholder="0"
        hint={balanceHint(order.total, form.values.advance, currency)}
        {...form.text('advance')}
        onSubmitEditing={save}
      />
      <DateField
        label="Delivery date"
        value={form.values.deliveryDate}
        error={form.errors.deliveryDate}
        onChange={(date) => form.set('deliveryDate', date)}
      />
      <Notice message={form.failure} />
    </Sheet>
  );
}
