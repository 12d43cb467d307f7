import type { ReactElement } from 'react';
import { EmailField } from '@/components/account/AccountFields';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import type { CustomerForm } from '@/hooks/useCustomerForm';

/** The fields and any failure. The caller adds a button for `form.save`, which Enter also calls. */
export function CustomerFields({ form, autoFocus }: { form: CustomerForm; autoFocus?: boolean }): ReactElement {
  // These are someone else's details, which the device must not fill with its owner's.
  const line = { autoComplete: 'off', onSubmitEditing: form.save } as const;
  return (
    <>
      <TextField
        required
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
        {...line}
        {...form.text('name')}
      />
      <TextField label="Phone" inputMode="tel" {...line} {...form.text('phone')} />
      <EmailField {...line} {...form.text('email')} />
      <TextField multiline label="Site address" autoComplete="off" {...form.text('address')} />
      <TextField multiline label="Notes" hint="For the shop only. Quotations do not show them" {...form.text('notes')} />
      <Notice message={form.failure} />
    </>
  );
}
