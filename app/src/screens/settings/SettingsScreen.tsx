import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ROLE_TITLES } from '@/components/staff/roleTitles';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Page } from '@/components/ui/Page';
import { Photo } from '@/components/ui/Photo';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useMay } from '@/hooks/useMay';
import { useSession } from '@/hooks/useSession';
import { useShop } from '@/hooks/useShop';
import { useSignOut } from '@/hooks/useSignOut';

export function SettingsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { account } = useSession();
  const shop = useShop();
  const editsShop = useMay('editShop');
  const deletesShop = useMay('deleteShop');
  const signOut = useSignOut();
  return (
    <Page title="Settings">
      <Card style={styles.account}>
        <HStack gap={space.lg}>
          <Photo full path={shop.logoPath} placeholder="storefront-outline" style={styles.logo} />
          <VStack grow gap={2}>
            <Txt variant="title" color={palette.onAccent}>
              {shop.name}
            </Txt>
            <Txt color={palette.onAccentMuted}>{account?.email}</Txt>
            <Txt variant="caps" color={palette.onAccentMuted}>
              {account?.role && ROLE_TITLES[account.role]}
            </Txt>
          </VStack>
        </HStack>
      </Card>
      {editsShop && (
        <MenuRow
          title="Shop settings"
          hint="Letterhead, tax, prefix and terms"
          icon="storefront-outline"
          tone="blue"
          onPress={() => navigate('ShopSettings')}
        />
      )}
      <MenuRow
        title="Delete my data"
        hint={deletesShop ? 'Your account and the whole shop' : 'Your account'}
        icon="trash-outline"
        tone="red"
        onPress={() => navigate('DeleteData')}
      />
      <Button kind="dangerOutline" icon="log-out-outline" title="Sign out" onPress={signOut} />
    </Page>
  );
}

const styles = StyleSheet.create({
  account: { padding: space.lg, backgroundColor: palette.accent, borderColor: palette.accent },
  logo: { width: 68, height: 68, backgroundColor: palette.card },
});
