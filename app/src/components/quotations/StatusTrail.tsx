import { memberName } from '@quotation/domain/records/member';
import type { StatusEntry } from '@quotation/domain/records/quotation';
import { showMoment } from '@quotation/domain/shopTime';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useRow } from '@/hooks/useRow';
import { STATUS_LOOKS } from './QuotationStatusPill';

function Step({ entry, timeZone }: { entry: StatusEntry; timeZone: string }): ReactElement {
  const { title, tone, icon } = STATUS_LOOKS[entry.status];
  const member = useRow('members', entry.by);
  return (
    <HStack role="listitem" gap={space.md} align="flex-start">
      <IconTile round name={icon} tone={tone} />
      <VStack grow gap={0}>
        <Txt>{`${entry.status === 'draft' ? 'Created' : title}${entry.by ? ` by ${memberName(member)}` : ''}`}</Txt>
        <Txt variant="meta">{showMoment(entry.at, timeZone)}</Txt>
        {entry.reason !== undefined && (
          <Txt variant="prose" color={palette.inkMiddle}>
            {entry.reason}
          </Txt>
        )}
      </VStack>
    </HStack>
  );
}

export function StatusTrail({ entries, timeZone }: { entries: readonly StatusEntry[]; timeZone: string }): ReactElement {
  return (
    <Card>
      <VStack role="list" aria-label="History">
        {entries.map((entry) => (
          <Step key={entry.status} entry={entry} timeZone={timeZone} />
        ))}
      </VStack>
    </Card>
  );
}
