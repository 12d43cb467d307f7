import { showMoney } from '@quotation/domain/money';
import { balanceOf, nextStages, type OrderStage, type PurchaseOrder } from '@quotation/domain/records/purchaseOrder';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { HStack } from '@/components/ui/Stacks';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useShopStore } from '@/hooks/useShopStore';
import { askToConfirm, type Question } from '@/services/prompts';

// No status can be taken back, so each is asked about.
const STEPS: Partial<Record<OrderStage, Question>> = {
  confirmed: {
    confirm: 'Confirm order',
    title: 'Confirm this order?',
    message: 'It can still be cancelled until it is delivered.',
  },
  delivered: {
    confirm: 'Mark delivered',
    title: 'Mark this order delivered?',
    message: 'It can no longer be cancelled after that.',
  },
  closed: { confirm: 'Close order', title: 'Close this order?', message: 'Nothing on it can change after that.' },
  cancelled: {
    confirm: 'Cancel order',
    title: 'Cancel this order?',
    message: 'This cannot be undone, and its quotation cannot get another order.',
    danger: true,
  },
};

export function StageButtons({ order }: { order: PurchaseOrder }): ReactElement | null {
  const store = useShopStore();
  const { currency } = useShop();
  const { run } = useAction();
  const stages = nextStages(order.status);
  if (stages.length === 0) return null;
  const moveTo = async (status: OrderStage, question: Question): Promise<void> => {
    const balance = balanceOf(order);
    const owed = status === 'closed' && balance > 0 ? `It still shows a balance of ${showMoney(balance, currency)}. ` : '';
    if (await askToConfirm({ ...question, message: owed + question.message, cancel: 'Not now' }))
      await store.update('purchase-orders', order.id, { status });
  };
  return (
    <HStack align="stretch">
      {stages.map((stage) => {
        const step = STEPS[stage];
        return (
          step && (
            <Button
              key={stage}
              grow
              kind={step.danger ? 'dangerOutline' : 'main'}
              title={step.confirm}
              onPress={() => void run(() => moveTo(stage, step))}
            />
          )
        );
      })}
    </HStack>
  );
}
