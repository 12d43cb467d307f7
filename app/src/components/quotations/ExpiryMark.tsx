import type { Quotation } from '@quotation/domain/records/quotation';
import { daysToExpiry } from '@quotation/domain/records/quotationStatus';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/useToday';

const NEAR_DAYS = ['today', 'tomorrow'];

/** Drawn only for a sent quotation that is about to expire. */
export function ExpiryMark({ quotation }: { quotation: Pick<Quotation, 'status' | 'validUntil'> }): ReactElement | null {
  const days = daysToExpiry(quotation, useToday());
  return days === null ? null : (
    <Badge tone="red" icon="alarm-outline" text={`Expires ${NEAR_DAYS[days] ?? `in ${days} days`}`} />
  );
}
