import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { useGoToStart } from '@/hooks/useGoToStart';
import { useSession } from '@/hooks/useSession';
import { openedLink } from '@/platform/openedLink';
import { findAccountLink, linkToken, type LinkPurpose } from '@/services/accountLink';
import { PasswordField, ServerField } from './AccountFields';

const WORDS = {
  invite: { link: 'Invite link', password: 'Password', action: 'Join the shop' },
  reset: { link: 'Reset link', password: 'New password', action: 'Set password' },
};

/** Spends an invite or reset link, which signs its owner in. `opened` is the link from the address bar, if any. */
export function LinkForm({ purpose, opened }: { purpose: LinkPurpose; opened: string }): ReactElement {
  const { account, acceptInvite, finishReset, setServerUrl } = useSession();
  const form = useForm({ serverUrl: '', token: opened, password: '' });
  const goToStart = useGoToStart();
  const [spent, setSpent] = useState(false);
  const spending = useRef(false);
  // Entering a shop builds the screens anew from the address bar, and can do so before the call has returned.
  useEffect(() => () => void (spending.current && openedLink.forget()), []);
  useEffect(() => void (spent && goToStart()), [spent, goToStart]);

  async function submit(): Promise<void> {
    if (spending.current) return;
    spending.current = true;
    const spend = purpose === 'invite' ? acceptInvite : finishReset;
    spending.current = await form.submit(({ token, password }) => spend(linkToken(token, purpose), password));
    setSpent(spending.current);
  }

  function paste(text: string): void {
    form.set('token', text);
    const link = findAccountLink(text);
    if (!link) return;
    setServerUrl(link.serverUrl);
    form.set('serverUrl', link.serverUrl);
  }

  const words = WORDS[purpose];
  const asksForLink = !opened || form.values.token !== opened || !!form.errors.token;
  const signedIn = account && `You are signed in${account.email && ` as ${account.email}`}.`;
  return (
    <>
      <Notice tone="blue" message={signedIn && `${signedIn} This device will switch to the account that the link is for.`} />
      {asksForLink && (
        <TextField
          {...form.text('token')}
          label={words.link}
          icon="link-outline"
          placeholder="Paste it here"
          inputMode="url"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={paste}
          onSubmitEditing={() => void submit()}
        />
      )}
      {form.values.serverUrl !== '' && <ServerField form={form} />}
      <PasswordField isNew label={words.password} {...form.text('password')} onSubmitEditing={() => void submit()} />
      <Notice message={form.failure} />
      <Button title={words.action} busy={form.busy} onPress={() => void submit()} />
    </>
  );
}
