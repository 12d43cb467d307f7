import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { CustomerRow } from '@/components/customers/CustomerRow';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { Page } from '@/components/ui/Page';
import { PageList } from '@/components/ui/PageList';
import { SearchField } from '@/components/ui/TextField';
import { useCustomerSearch } from '@/hooks/useCustomerSearch';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function CustomerListScreen(): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const customers = useCustomerSearch(query);
  const { firstSync } = useSyncStatus();
  const add = { title: 'Add a customer', onPress: () => navigation.navigate('CustomerEdit') };

  function emptyState(): ReactElement {
    if (firstSync) return <Loading what="Getting the shop's customers" />;
    if (query.trim()) {
      return <EmptyState icon="search-outline" title="No customer matches" hint="Try part of the name or phone." action={add} />;
    }
    return (
      <EmptyState
        icon="people-outline"
        title="No customers yet"
        hint="Add them here, or while making a quotation."
        action={add}
      />
    );
  }

  return (
    <Page
      title="Customers"
      scroll={false}
      floating={<Fab label="New customer" onPress={add.onPress} />}
      toolbar={<SearchField label="Search customers" placeholder="Name or phone" value={query} onChangeText={setQuery} />}
    >
      <PageList
        items={customers}
        render={(customer) => (
          <CustomerRow customer={customer} onPress={() => navigation.navigate('Customer', { id: customer.id })} />
        )}
        empty={emptyState()}
      />
    </Page>
  );
}
