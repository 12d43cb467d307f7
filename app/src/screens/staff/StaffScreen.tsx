import type { InvitedMember } from '@quotation/domain/records/member';
import { useState, type ReactElement } from 'react';
import { EmailField } from '@/components/account/AccountFields';
import { NotAllowed } from '@/components/settings/NotAllowed';
import { InviteLinkSheet } from '@/components/staff/InviteLinkSheet';
import { MemberRow } from '@/components/staff/MemberRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useForm } from '@/hooks/useForm';
import { useShopStore } from '@/hooks/useShopStore';
import { useStaff } from '@/hooks/useStaff';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { newId } from '@/services/newId';
import { showToast } from '@/services/prompts';

export function StaffScreen(): ReactElement {
  const store = useShopStore();
  const { allowed, members, invite, remove } = useStaff();
  const { offline } = useSyncStatus();
  const form = useForm({ email: '' });
  const [invited, setInvited] = useState<InvitedMember | null>(null);
  if (!allowed) return <NotAllowed title="Staff" />;

  async function showLink(id: string, email: string): Promise<void> {
    const member = await invite(id, email);
    if (member.status === 'invited') setInvited(member);
    else showToast('That invitation is no longer open');
  }
  const submit = (): void =>
    void form.submit(async ({ email }) => {
      await showLink(newId(), email);
      form.set('email', '');
    });
  return (
    <Page title="Staff">
      <Notice tone="grey" icon="cloud-offline-outline" message={offline ? 'Inviting and removing need a connection.' : null}>
        <Button compact kind="outline" title="Try again" onPress={() => void store.refresh()} />
      </Notice>
      <SectionHeading title="Invite a salesperson" />
      <Card>
        <EmailField
          {...form.text('email')}
          icon="mail-outline"
          placeholder="name@example.com"
          hint="They can do everything but manage staff and shop settings"
          blurOnSubmit={false}
          onSubmitEditing={submit}
        />
        <Notice message={form.failure} />
        <Button icon="person-add-outline" title="Invite" busy={form.busy} onPress={submit} />
      </Card>
      <SectionHeading title={`Members (${members.length})`} />
      {members.map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          onNewLink={() => showLink(member.id, member.email)}
          onRemove={() => remove(member)}
        />
      ))}
      {invited && <InviteLinkSheet invited={invited} onClose={() => setInvited(null)} />}
    </Page>
  );
}
