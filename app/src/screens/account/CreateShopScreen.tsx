import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AccountPage } from '@/components/account/AccountPage';
import { ShopBasics } from '@/components/settings/ShopBasics';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Hairline, HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/theme';
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { newId } from '@/services/newId';

export function CreateShopScreen(): ReactElement {
  const navigation = useNavigation();
  const { account, openShop } = useSession();
  const signOut = useSignOut();
  const [id] = useState(newId);
  const form = useForm({ name: '', currency: 'INR', taxPct: '', quotePrefix: 'QT-' });
  const submit = (): void =>
    void form.submit((values, number) =>
      openShop({
        ...values,
        id,
        taxPct: number('taxPct', 'percent', 'Tax') ?? 0,
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      }),
    );
  return (
    <AccountPage title="Create your shop" hint="These go on every quotation. Add your logo and address later, in Settings.">
      <ShopBasics form={form} nextQuoteNo={1} onSubmit={submit} />
      <Notice message={form.failure} />
      <Button title="Create shop" busy={form.busy} onPress={submit} />
      <VStack gap={space.sm}>
        <Button kind="link" title="I have an invite link" onPress={() => navigation.navigate('Invite')} />
        <Hairline />
        {!!account?.email && <Txt variant="meta" align="center">{`Signed in as ${account.email}`}</Txt>}
        <HStack wrap justify="center">
          <Button kind="link" title="Sign out" onPress={signOut} />
          <Button kind="link" title="Delete my data" onPress={() => navigation.navigate('DeleteData')} />
        </HStack>
      </VStack>
    </AccountPage>
  );
}
