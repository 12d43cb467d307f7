import { QUOTATION_STATUSES, type QuotationStatus } from '@quotation/domain/records/quotation';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WorkingCopyCard } from '@/components/editor/WorkingCopyCard';
import { QuotationListCard } from '@/components/quotations/QuotationListCard';
import { STATUS_LOOKS } from '@/components/quotations/QuotationStatusPill';
import { OlderOnes } from '@/components/sync/OlderOnes';
import { Chips, type Choice } from '@/components/ui/Choices';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { TabPage } from '@/components/ui/Page';
import { PageList } from '@/components/ui/PageList';
import { SearchField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useQuotationList, type QuotationListing } from '@/hooks/useQuotationList';
import { useShopStore } from '@/hooks/useShopStore';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useWorkingCopies } from '@/hooks/useWorkingCopies';
import type { Row } from '@/services/sync/types';

function statusChoices(counts: QuotationListing['counts']): Choice<QuotationStatus | null>[] {
  const each = QUOTATION_STATUSES.map((value) => ({ value, title: STATUS_LOOKS[value].title, count: counts[value] }));
  return [{ value: null, title: 'All', count: each.reduce((sum, { count }) => sum + count, 0) }, ...each];
}

export function QuotationListScreen(): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<QuotationStatus | null>(null);
  const { items, counts, older } = useQuotationList(query, status);
  const { firstSync } = useSyncStatus();
  const filtered = query.trim() !== '' || status !== null;
  const editor = useOpenEditor();
  const startNew = (): void => editor.startNew();
  const copies = useWorkingCopies();
  const unsaved = query.trim() === '' && (status === null || status === 'draft') ? copies : [];
  const store = useShopStore();

  /** A draft opens in the editor, unless it has a refused change, which is settled on its detail screen. */
  function open({ id, status }: Row<'quotations'>): void {
    const editable = status === 'draft' && store.writeState('quotations', id).state !== 'failed';
    navigation.navigate(editable ? 'Editor' : 'Quotation', { id });
  }

  function emptyState(): ReactElement | undefined {
    if (firstSync) return <Loading what="Getting the shop's quotations" />;
    if (older.loading || unsaved.length > 0) return undefined;
    if (!filtered) {
      const action = { title: 'Start a quotation', onPress: startNew };
      return (
        <EmptyState
          icon="document-text-outline"
          title="No quotations yet"
          hint="Pick a customer, scan the samples, and send the PDF."
          action={action}
        />
      );
    }
    const showAll = (): void => {
      setQuery('');
      setStatus(null);
    };
    return (
      <EmptyState
        icon="search-outline"
        title="No quotation matches"
        hint="Search by number, by the reference under the QR code, or by the customer's name or phone."
        action={{ title: 'Show all', onPress: showAll }}
      />
    );
  }

  return (
    <TabPage
      scroll={false}
      floating={<Fab label="New quotation" onPress={startNew} />}
      toolbar={
        <>
          <SearchField
            label="Search quotations"
            placeholder="Number, reference, customer or phone"
            value={query}
            onChangeText={setQuery}
          />
          <Chips label="Status" choices={statusChoices(counts)} value={status} onChange={setStatus} />
        </>
      }
    >
      <PageList
        key={status}
        items={items}
        render={(quotation) => <QuotationListCard quotation={quotation} onPress={() => open(quotation)} />}
        header={
          <>
            {unsaved.map((copy) => (
              <View key={copy.id} style={styles.copy}>
                <WorkingCopyCard copy={copy} />
              </View>
            ))}
          </>
        }
        empty={emptyState()}
        footer={<OlderOnes older={older} what="quotations" />}
        onEndReached={older.loadMore}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({ copy: { paddingBottom: space.sm } });
