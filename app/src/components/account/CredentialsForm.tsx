import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useForm } from '@/hooks/useForm';
import { EmailField, PasswordField, ServerField } from './AccountFields';

interface CredentialsFormProps {
  action: string;
  newPassword?: boolean;
  onSubmit: (email: string, password: string) => Promise<void>;
}

export function CredentialsForm({ action, newPassword, onSubmit }: CredentialsFormProps): ReactElement {
  const form = useForm({ serverUrl: '', email: '', password: '' });
  const passwordInput = useRef<TextInput>(null);
  const submit = (): void => void form.submit(({ email, password }) => onSubmit(email, password));
  return (
    <>
      <ServerField form={form} />
      <EmailField
        {...form.text('email')}
        icon="mail-outline"
        placeholder="you@example.com"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => (form.values.password ? submit() : passwordInput.current?.focus())}
      />
      <PasswordField {...form.text('password')} ref={passwordInput} isNew={newPassword} onSubmitEditing={submit} />
      <Notice message={form.failure} />
      <Button title={action} busy={form.busy} onPress={submit} />
    </>
  );
}
