import { LIMITS } from '@quotation/domain/limits';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { Form } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';

type Overrides = Partial<TextFieldProps>;

export function EmailField(props: Overrides): ReactElement {
  return <TextField label="E-mail" inputMode="email" autoComplete="off" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField({ isNew, ...props }: Overrides & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label="Password"
      icon="lock-closed-outline"
      hint={isNew ? `At least ${LIMITS.passwordMin} characters` : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      suffix={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide password' : 'Show password'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

/** The address itself lives in the session, so that every account screen shares it. The form only carries its error. */
export function ServerField({ form }: { form: Pick<Form<{ serverUrl: string }>, 'set' | 'errors'> }): ReactElement | null {
  const { asksForServer, phase, serverUrl, setServerUrl } = useSession();
  if (!asksForServer || phase !== 'signedOut') return null;
  return (
    <TextField
      label="Server address"
      icon="server-outline"
      placeholder="shop.example.com"
      inputMode="url"
      autoComplete="off"
      autoCapitalize="none"
      autoCorrect={false}
      value={serverUrl}
      error={form.errors.serverUrl}
      onChangeText={(text) => {
        setServerUrl(text);
        form.set('serverUrl', text);
      }}
    />
  );
}
