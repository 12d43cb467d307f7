import type { Resource } from '@quotation/domain/api';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { HStack } from '@/components/ui/Stacks';
import { useFromStore } from '@/hooks/useShopStore';
import { useWriteState } from '@/hooks/useWriteState';
import { useWaited } from '@/hooks/useWaited';
import { FailedWrite } from './FailedWrite';

/** On a good link a write is over sooner than this, and a mark would only flicker. */
const SLOW_WRITE_MS = 1500;

interface WriteMarkProps {
  resource: Resource;
  id: string;
  /** A badge with no buttons, for a row of a list. */
  compact?: boolean;
}

export function WaitingBadge(): ReactElement {
  return (
    <HStack>
      <Badge text="Waiting to sync" tone="amber" icon="cloud-upload-outline" />
    </HStack>
  );
}

function SlowWrite(): ReactElement | null {
  const offline = useFromStore((store) => store.status().offline);
  const slow = useWaited(SLOW_WRITE_MS);
  return offline || slow ? <WaitingBadge /> : null;
}

/** Shows that a record has changes which the server has not stored. Draws nothing once it has. */
export function WriteMark({ resource, id, compact }: WriteMarkProps): ReactElement | null {
  const write = useWriteState(resource, id);
  if (write.state === 'synced') return null;
  if (write.state === 'waiting') return <SlowWrite key={id} />;
  if (!compact) return <FailedWrite resource={resource} id={id} problem={write.problem} onItsScreen />;
  return (
    <HStack>
      <Badge text="Not synced" tone="red" icon="alert-circle-outline" />
    </HStack>
  );
}
