import { useState, type ReactElement } from 'react';
import { EmailField, ServerField } from '@/components/account/AccountFields';
import { AccountPage } from '@/components/account/AccountPage';
import { LinkForm } from '@/components/account/LinkForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { VStack } from '@/components/ui/Stacks';
import { useForm } from '@/hooks/useForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenedLink } from '@/hooks/useOpenedLink';
import { useSession } from '@/hooks/useSession';

const NO_MAIL = 'This server sends no e-mail. Ask whoever runs it to print a reset link for you.';

function RequestForm(): ReactElement {
  const { requestReset } = useSession();
  const form = useForm({ serverUrl: '', email: '' });
  const [answer, setAnswer] = useState<string | null>(null);
  const submit = (): void =>
    void form.submit(async ({ email }) => {
      setAnswer(null);
      const { sendsMail } = await requestReset(email);
      setAnswer(sendsMail ? `If ${email.trim()} has an account, a link is on its way. It works for an hour.` : NO_MAIL);
    });
  return (
    <>
      <ServerField form={form} />
      <EmailField {...form.text('email')} icon="mail-outline" autoComplete="username" onSubmitEditing={submit} />
      <Notice message={form.failure} />
      <Notice tone={answer === NO_MAIL ? 'amber' : 'green'} message={answer} />
      <Button title="Request a link" busy={form.busy} onPress={submit} />
    </>
  );
}

function ResetSteps({ opened }: { opened: string }): ReactElement {
  const goBack = useGoBack();
  const [hasLink, setHasLink] = useState(opened !== '');
  return (
    <AccountPage
      title={hasLink ? 'Choose a new password' : 'Reset your password'}
      hint={hasLink ? 'Your other devices will be signed out.' : 'Enter your e-mail to get a link for choosing a new one.'}
    >
      {hasLink ? <LinkForm purpose="reset" opened={opened} /> : <RequestForm />}
      <VStack gap={0}>
        <Button kind="link" title={hasLink ? 'I need a new link' : 'I have a reset link'} onPress={() => setHasLink(!hasLink)} />
        <Button kind="link" title="Cancel" onPress={goBack} />
      </VStack>
    </AccountPage>
  );
}

export function PasswordResetScreen(): ReactElement {
  const opened = useOpenedLink();
  return <ResetSteps key={opened} opened={opened} />;
}
