import type { ReactElement } from 'react';
import { AccountPage } from '@/components/account/AccountPage';
import { CredentialsForm } from '@/components/account/CredentialsForm';
import { Button } from '@/components/ui/Button';
import type { ScreenProps } from '@/constants/routes';
import { useSession } from '@/hooks/useSession';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { signUp } = useSession();
  return (
    <AccountPage title="Create an account" hint="You will set up your shop next. To join someone else's, use their invite link.">
      <CredentialsForm newPassword action="Sign up" onSubmit={signUp} />
      <Button kind="link" title="I already have an account" onPress={() => navigation.popTo('SignIn')} />
    </AccountPage>
  );
}
