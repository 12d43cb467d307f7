import type { Customer } from '@quotation/domain/records/customer';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CustomerFields } from '@/components/customers/CustomerFields';
import { CustomerName } from '@/components/customers/CustomerName';
import { Button } from '@/components/ui/Button';
import { Icon, IconTile } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useEditor } from '@/hooks/editor/useEditor';
import { useCustomerForm } from '@/hooks/useCustomerForm';
import { useCustomerSearch } from '@/hooks/useCustomerSearch';
import { OptionRow } from './ProductOption';
import { SearchedList } from './SearchedList';

const NEW = { id: 'new' } as const;
const PHONE_LIKE = /^[\d\s+()-]+$/;

function NewCustomer({ searched, onSaved }: { searched: string; onSaved: (customer: Customer) => void }): ReactElement {
  const editor = useEditor();
  const form = useCustomerForm({ start: PHONE_LIKE.test(searched) ? { phone: searched } : { name: searched }, onSaved });
  useEffect(() => {
    editor.show({ sheetHasTyping: form.dirty });
    return () => editor.show({ sheetHasTyping: false });
  }, [editor, form.dirty]);
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <CustomerFields form={form} autoFocus />
      </ScrollView>
      <HStack style={styles.buttons}>
        <Button grow title="Add customer" busy={form.busy} onPress={form.save} />
      </HStack>
    </>
  );
}

/** Finds the customer, or adds them under the name or number that was searched for. */
export function CustomerFinder(): ReactElement {
  const editor = useEditor();
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const found = useCustomerSearch(query);
  const searched = query.trim();
  const items = useMemo(() => (searched === '' ? [NEW, ...found] : [...found, NEW]), [found, searched]);
  const choose = ({ id }: { id: string }): void => {
    if (id === NEW.id) return setAdding(true);
    editor.apply({ type: 'set', changes: { customerId: id } });
    editor.closeSheet();
  };
  if (adding) return <NewCustomer searched={searched} onSaved={choose} />;
  return (
    <SearchedList
      name="customers"
      label="Search by name or phone"
      autoFocus
      query={query}
      onQuery={setQuery}
      items={items}
      rowHeight={60}
      onChoose={choose}
      render={(item, option) => (
        <OptionRow {...option}>
          <IconTile round name={'name' in item ? 'person-outline' : 'add'} tone={'name' in item ? 'grey' : 'accent'} />
          {'name' in item ? (
            <CustomerName customer={item} />
          ) : (
            <Txt grow color={palette.accent} numberOfLines={2}>
              {searched === '' ? 'Add a new customer' : `Add “${searched}” as a new customer`}
            </Txt>
          )}
          {item.id === editor.state.copy.customerId && <Icon name="checkmark-circle" size={24} color={palette.accent} />}
        </OptionRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  form: { padding: space.lg, gap: space.md },
  buttons: { padding: space.md, borderTopWidth: 1, borderTopColor: palette.hairline },
});
