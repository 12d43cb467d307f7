import type { OrderStage } from '@quotation/domain/records/purchaseOrder';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';

export const STAGE_LOOKS: Record<OrderStage, { title: string; tone: Tone }> = {
  open: { title: 'Open', tone: 'amber' },
  confirmed: { title: 'Confirmed', tone: 'blue' },
  delivered: { title: 'Delivered', tone: 'green' },
  closed: { title: 'Closed', tone: 'grey' },
  cancelled: { title: 'Cancelled', tone: 'red' },
};

export function StagePill({ stage }: { stage: OrderStage }): ReactElement {
  return <Badge caps text={STAGE_LOOKS[stage].title} tone={STAGE_LOOKS[stage].tone} />;
}
