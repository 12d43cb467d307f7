import type { Member } from '@quotation/domain/records/member';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { askToConfirm } from '@/services/prompts';
import { ROLE_TITLES } from './roleTitles';

interface MemberRowProps {
  member: Member;
  onNewLink: () => Promise<unknown>;
  onRemove: () => Promise<unknown>;
}

export function MemberRow({ member, onNewLink, onRemove }: MemberRowProps): ReactElement {
  const { busy, run } = useAction();
  const { email, role } = member;
  const invited = member.status === 'invited';
  async function remove(): Promise<void> {
    const message = invited
      ? 'Their invite link stops working.'
      : 'They are signed out at once. The shop keeps their quotations.';
    if (await askToConfirm({ title: `Remove ${email}?`, message, confirm: 'Remove', danger: true })) await run(onRemove);
  }
  const removal = { label: `Remove ${email}`, disabled: busy, onPress: () => void remove() };
  return (
    <Card>
      <HStack gap={space.sm} role="group" aria-label={email}>
        <IconTile round name={invited ? 'mail-outline' : 'person-outline'} tone={invited ? 'amber' : 'accent'} />
        <VStack grow gap={0}>
          <Txt>{email}</Txt>
          <Txt variant="meta">{invited ? 'Invited, not joined yet' : ROLE_TITLES[role]}</Txt>
        </VStack>
        {role !== 'owner' && !invited && <IconButton icon="trash-outline" tone="red" {...removal} />}
      </HStack>
      {invited && (
        <HStack align="stretch">
          <Button
            grow
            compact
            kind="tint"
            icon="link-outline"
            title="New link"
            label={`New link for ${email}`}
            disabled={busy}
            onPress={() => void run(onNewLink)}
          />
          <Button grow compact kind="dangerOutline" title="Remove" {...removal} />
        </HStack>
      )}
    </Card>
  );
}
