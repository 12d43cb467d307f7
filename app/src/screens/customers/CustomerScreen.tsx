import type { Customer } from '@quotation/domain/records/customer';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ContactFacts } from '@/components/customers/ContactFacts';
import { PurchaseOrderTile } from '@/components/orders/PurchaseOrderTile';
import { QuotationListCard } from '@/components/quotations/QuotationListCard';
import { OlderOnes } from '@/components/sync/OlderOnes';
import { WriteMark } from '@/components/sync/WriteMark';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoteCard } from '@/components/ui/Facts';
import { NotHere } from '@/components/ui/NotHere';
import { Page } from '@/components/ui/Page';
import { PageList } from '@/components/ui/PageList';
import { VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import type { ScreenProps } from '@/constants/routes';
import { space } from '@/constants/theme';
import { useHistory } from '@/hooks/useHistory';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useRecord } from '@/hooks/useRecord';
import type { LinedResource } from '@/services/sync/types';

const KINDS = [
  { value: 'quotations', title: 'Quotations' },
  { value: 'purchase-orders', title: 'Purchase orders' },
] as const;

function CustomerPage({ customer }: { customer: Customer }): ReactElement {
  const navigation = useNavigation();
  const editor = useOpenEditor();
  const [kind, setKind] = useState<LinedResource>('quotations');
  const { items, older } = useHistory(kind, { customerId: customer.id });
  const what = kind === 'quotations' ? 'quotations' : 'purchase orders';
  const edit = (): void => navigation.navigate('CustomerEdit', { id: customer.id });
  const header = (
    <VStack style={styles.header}>
      <WriteMark resource="customers" id={customer.id} />
      <Card gap={space.sm}>
        <Txt variant="display" selectable maxFontSizeMultiplier={1.2}>
          {customer.name}
        </Txt>
        <ContactFacts customer={customer} />
      </Card>
      <NoteCard text={customer.notes} />
      <Segmented label="Show" choices={KINDS} value={kind} onChange={setKind} />
    </VStack>
  );
  return (
    <Page
      title="Customer details"
      scroll={false}
      action={<IconButton icon="create-outline" label="Edit customer" tone="grey" onPress={edit} />}
      footer={<Button icon="add" title="New quotation" onPress={() => editor.startNew(customer.id)} />}
    >
      <PageList
        items={items}
        header={header}
        render={(row) => ('quotationId' in row ? <PurchaseOrderTile order={row} /> : <QuotationListCard quotation={row} />)}
        empty={older.loading || older.problem ? undefined : <EmptyState icon="documents-outline" title={`No ${what} yet`} />}
        footer={<OlderOnes older={older} what={what} />}
        onEndReached={older.loadMore}
      />
    </Page>
  );
}

export function CustomerScreen({ route }: ScreenProps<'Customer'>): ReactElement {
  const found = useRecord('customers', route.params.id);
  if (found.state === 'ready') return <CustomerPage customer={found.record} />;
  return (
    <Page title="Customer details">
      <NotHere state={found.state} what="customer" />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
