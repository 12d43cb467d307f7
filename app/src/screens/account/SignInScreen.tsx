import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccountPage } from '@/components/account/AccountPage';
import { CredentialsForm } from '@/components/account/CredentialsForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Hairline, VStack } from '@/components/ui/Stacks';
import { space } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const { signIn, expired } = useSession();
  return (
    <AccountPage title="Sign in" hint="Scan the samples, type the room sizes, and send a picture quotation on the spot.">
      <Notice tone="amber" message={expired ? 'You were signed out. Sign in again to carry on.' : null} />
      <CredentialsForm action="Sign in" onSubmit={signIn} />
      <VStack gap={space.sm}>
        <Button kind="link" title="Forgot your password?" onPress={() => navigation.navigate('PasswordReset')} />
        <Hairline />
        <Button compact kind="tint" title="Create an account" onPress={() => navigation.navigate('SignUp')} />
        <Button kind="link" title="I have an invite link" onPress={() => navigation.navigate('Invite')} />
      </VStack>
    </AccountPage>
  );
}
