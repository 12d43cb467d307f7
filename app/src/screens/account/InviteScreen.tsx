import type { ReactElement } from 'react';
import { AccountPage } from '@/components/account/AccountPage';
import { LinkForm } from '@/components/account/LinkForm';
import { Button } from '@/components/ui/Button';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenedLink } from '@/hooks/useOpenedLink';

export function InviteScreen(): ReactElement {
  const opened = useOpenedLink();
  const goBack = useGoBack();
  return (
    <AccountPage
      title="Join a shop"
      hint="Choose a password for the e-mail that was invited. If it already has an account, enter its current password."
    >
      <LinkForm key={opened} purpose="invite" opened={opened} />
      <Button kind="link" title="Cancel" onPress={goBack} />
    </AccountPage>
  );
}
