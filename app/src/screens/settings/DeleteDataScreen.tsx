import { invalid } from '@quotation/domain/errors';
import type { ReactElement } from 'react';
import { PasswordField } from '@/components/account/AccountFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconFact } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { useForm } from '@/hooks/useForm';
import { useMay } from '@/hooks/useMay';
import { useSession } from '@/hooks/useSession';
import { useShop } from '@/hooks/useShop';
import { askToConfirm, showToast } from '@/services/prompts';

const ACCOUNT = 'Your account is erased, and you are signed out everywhere.';
const DEVICE = 'This device is wiped, with any changes that it has not sent.';
const OF_OWNER = [
  "The shop's products, photos, customers, quotations and orders are erased.",
  "Your staff's accounts are erased too.",
  DEVICE,
];
const OF_SALESPERSON = ['The shop keeps your quotations, under "Former staff".', DEVICE];

/** Phone keyboards curl quotation marks and change capitals by themselves. */
function loosely(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'"‘’“”]/g, '');
}

/** With `shopName`, the shop goes too, and its name must be typed. */
function DeletionForm({ effects, shopName }: { effects: string[]; shopName?: string }): ReactElement {
  const { deleteMyData } = useSession();
  const form = useForm({ shopName: '', password: '' });
  const submit = (): void =>
    void form.submit(async (typed) => {
      if (shopName !== undefined && loosely(typed.shopName) !== loosely(shopName)) {
        throw invalid('shopName', `Type the shop's name: ${shopName}`);
      }
      if (!typed.password) throw invalid('password', 'Password is required');
      // Enter submits the form, and a password manager can press it.
      const title = shopName === undefined ? 'Delete your account?' : `Delete ${shopName}?`;
      if (!(await askToConfirm({ title, message: 'This cannot be undone.', confirm: 'Delete for good', danger: true }))) return;
      await deleteMyData(typed.password);
      showToast('Your data is being deleted');
    });
  return (
    <Page
      title="Delete my data"
      footer={
        <Button
          kind="danger"
          title={shopName === undefined ? 'Delete my account' : 'Delete my account and shop'}
          busy={form.busy}
          onPress={submit}
        />
      }
    >
      <Card>
        <Txt variant="title">This cannot be undone</Txt>
        {[ACCOUNT, ...effects].map((effect) => (
          <IconFact key={effect} icon="remove-circle-outline" text={effect} />
        ))}
      </Card>
      <Card>
        {shopName !== undefined && (
          <TextField
            required
            label="Shop name"
            hint={`To confirm, type: ${shopName}`}
            autoComplete="off"
            autoCorrect={false}
            {...form.text('shopName')}
            onSubmitEditing={submit}
          />
        )}
        <PasswordField required {...form.text('password')} onSubmitEditing={submit} />
        <Notice message={form.failure} />
      </Card>
    </Page>
  );
}

function MembersDeletion(): ReactElement {
  const { name } = useShop();
  return useMay('deleteShop') ? <DeletionForm effects={OF_OWNER} shopName={name} /> : <DeletionForm effects={OF_SALESPERSON} />;
}

export function DeleteDataScreen(): ReactElement {
  return useSession().phase === 'inShop' ? <MembersDeletion /> : <DeletionForm effects={[]} />;
}
