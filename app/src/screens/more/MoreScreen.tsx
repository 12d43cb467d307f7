import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { TabPage } from '@/components/ui/Page';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useMay } from '@/hooks/useMay';
import { useSyncStatus } from '@/hooks/useSyncStatus';

function PendingRow(): ReactElement {
  const navigation = useNavigation();
  const { waiting, failed } = useSyncStatus();
  const news = [failed > 0 && `${failed} not synced`, waiting > 0 && `${waiting} waiting to sync`].filter(Boolean).join(', ');
  return (
    <MenuRow
      title="Pending changes"
      hint={news || 'Nothing is waiting to sync'}
      icon={news ? 'cloud-upload-outline' : 'cloud-done-outline'}
      tone={failed > 0 ? 'red' : waiting > 0 ? 'amber' : 'grey'}
      onPress={() => navigation.navigate('PendingChanges')}
    />
  );
}

export function MoreScreen(): ReactElement {
  const { navigate } = useNavigation();
  const managesStaff = useMay('manageStaff');
  const editsShop = useMay('editShop');
  return (
    <TabPage>
      <SectionHeading title="Sales" />
      <MenuRow
        title="Customers"
        hint="Contacts, sites and their history"
        icon="people-outline"
        tone="blue"
        onPress={() => navigate('Customers')}
      />
      <MenuRow
        title="Purchase orders"
        hint="Advances, balances and deliveries"
        icon="cart-outline"
        tone="green"
        onPress={() => navigate('PurchaseOrders')}
      />
      <MenuRow
        title="Analytics"
        hint="Conversion, revenue and best sellers"
        icon="stats-chart-outline"
        tone="amber"
        onPress={() => navigate('Analytics')}
      />
      <SectionHeading title="Shop" />
      {managesStaff && (
        <MenuRow title="Staff" hint="Invite or remove salespeople" icon="id-card-outline" onPress={() => navigate('Staff')} />
      )}
      <MenuRow
        title="Settings"
        hint={editsShop ? 'Letterhead, tax and your account' : 'Your account'}
        icon="settings-outline"
        onPress={() => navigate('Settings')}
      />
      <PendingRow />
    </TabPage>
  );
}
