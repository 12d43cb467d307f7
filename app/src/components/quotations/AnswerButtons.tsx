import { showMoney } from '@quotation/domain/money';
import type { Quotation } from '@quotation/domain/records/quotation';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { HStack } from '@/components/ui/Stacks';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { guardedClose } from '@/hooks/useLeaveGuard';
import { useQuotationParties } from '@/hooks/useQuotationParties';
import { useShopStore } from '@/hooks/useShopStore';
import { askToConfirm } from '@/services/prompts';

function RejectSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const store = useShopStore();
  const form = useForm({ reason: '' });
  // Once the status changes, the screen no longer shows this sheet.
  const reject = (): void => void form.submit(({ reason }) => store.update('quotations', id, { status: 'rejected', reason }));
  return (
    <Sheet
      title="Reject this quotation?"
      subtitle="This cannot be undone, but it can be duplicated."
      onClose={guardedClose(form, onClose)}
      footer={<Button kind="danger" title="Mark rejected" busy={form.busy} onPress={reject} />}
    >
      <TextField multiline label="Reason" hint="Optional. Only the shop sees it." {...form.text('reason')} />
      <Notice message={form.failure} />
    </Sheet>
  );
}

/** Records the customer's answer to a sent quotation. */
export function AnswerButtons({ quotation }: { quotation: Quotation }): ReactElement {
  const store = useShopStore();
  const { shop, customer } = useQuotationParties(quotation);
  const { run } = useAction();
  const [rejecting, setRejecting] = useState(false);

  async function accept(): Promise<void> {
    const message = `${customer?.name ?? 'The customer'} agrees to ${showMoney(quotation.total, shop.currency)}. This cannot be undone.`;
    if (await askToConfirm({ title: 'Accept this quotation?', message, confirm: 'Mark accepted' })) {
      await store.update('quotations', quotation.id, { status: 'accepted' });
    }
  }

  return (
    <HStack align="stretch">
      <Button grow icon="checkmark-circle-outline" title="Accept" onPress={() => void run(accept)} />
      <Button grow kind="dangerOutline" icon="close-circle-outline" title="Reject" onPress={() => setRejecting(true)} />
      {rejecting && <RejectSheet id={quotation.id} onClose={() => setRejecting(false)} />}
    </HStack>
  );
}
