import type { QuotationStatus } from '@quotation/domain/records/quotation';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const STATUS_LOOKS: Record<QuotationStatus, { title: string; tone: Tone; icon: IconName }> = {
  draft: { title: 'Draft', tone: 'grey', icon: 'create-outline' },
  sent: { title: 'Sent', tone: 'amber', icon: 'paper-plane-outline' },
  accepted: { title: 'Accepted', tone: 'green', icon: 'checkmark-circle-outline' },
  rejected: { title: 'Rejected', tone: 'red', icon: 'close-circle-outline' },
  expired: { title: 'Expired', tone: 'blue', icon: 'hourglass-outline' },
};

/** Give it the status as of today, from `statusOn`. */
export function QuotationStatusPill({ status }: { status: QuotationStatus }): ReactElement {
  const { title, tone } = STATUS_LOOKS[status];
  return <Badge caps text={title} tone={tone} />;
}
