import { QUOTATION_STATUSES, type QuotationStatus } from '@quotation/domain/records/quotation';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WorkingCopyCard } from '@/components/editor/WorkingCopyCard';
import { QuotationListCard } from '@/components/quotations/QuotationListCard';
import { STATUS_LOOKS } from '@/components/quotations/QuotationStatusPill';
import { OlderOnes } from '@/components/sync/OlderOnes';
import { Chips, statusChoices } from '@/components/ui/Choices';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { TabPage } from '@/components/ui/Page';
import { PageList } from '@/components/ui/PageList';
import { SearchField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useQuotationList } from '@/hooks/useQuotationList';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useWorkingCopies } from '@/hooks/useWorkingCopies';

export function QuotationListScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<QuotationStatus | null>(null);
  const { items, counts, older } = useQuotationList(query, status);
  const { firstSync } = useSyncStatus();
  const filtered = query.trim() !== '' || status !== null;
  const editor = useOpenEditor();
  const startNew = (): void => editor.startNew();
  const copies = useWorkingCopies();
  const unsaved = query.trim() === '' && (status === null || status === 'draft') ? copies : [];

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
          <Chips
            label="Status"
            choices={statusChoices(QUOTATION_STATUSES, STATUS_LOOKS, (each) => counts[each])}
            value={status}
            onChange={setStatus}
          />
        </>
      }
    >
      <PageList
        key={status}
        items={items}
        render={(quotation) => <QuotationListCard quotation={quotation} />}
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
