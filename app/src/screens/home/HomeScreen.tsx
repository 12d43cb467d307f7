import { showDate } from '@quotation/domain/calendar';
import { showMoney } from '@quotation/domain/money';
import { isOpenOrder } from '@quotation/domain/records/purchaseOrder';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WorkingCopyCard } from '@/components/editor/WorkingCopyCard';
import { QuotationListCard } from '@/components/quotations/QuotationListCard';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { HeroCard, StatTile } from '@/components/ui/Figures';
import { MenuRow } from '@/components/ui/MenuRow';
import { TabPage } from '@/components/ui/Page';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { HStack } from '@/components/ui/Stacks';
import { space } from '@/constants/theme';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useRows } from '@/hooks/useRows';
import { useShop } from '@/hooks/useShop';
import { useFromStore } from '@/hooks/useShopStore';
import { useToday } from '@/hooks/useToday';
import { useWorkingCopies } from '@/hooks/useWorkingCopies';
import { createdOn } from '@/services/homeFigures';
import { newestFirst } from '@/services/quotations/listing';

const RECENT = 5;
const UNSAVED = 2;

function TodaysFigures(): ReactElement {
  const navigation = useNavigation();
  const { currency, timeZone } = useShop();
  const today = useToday();
  const quotations = useRows('quotations');
  const openOrders = useRows('purchase-orders').filter(isOpenOrder).length;
  const { count, value } = useMemo(() => createdOn(quotations, today, timeZone), [quotations, today, timeZone]);
  return (
    <>
      <HeroCard label="Quoted today" figure={showMoney(value, currency)} note={showDate(today)} />
      <HStack align="stretch" gap={space.md}>
        <StatTile
          label="Quotations today"
          figure={String(count)}
          icon="document-text-outline"
          tone="amber"
          onPress={() => navigation.navigate('Tabs', { screen: 'Quotations' })}
        />
        <StatTile
          label="Open orders"
          figure={String(openOrders)}
          icon="cart-outline"
          tone="green"
          onPress={() => navigation.navigate('PurchaseOrders')}
        />
      </HStack>
    </>
  );
}

function FirstSteps(): ReactElement | null {
  const navigation = useNavigation();
  const lacksProducts = useFromStore((store) => store.rows('products').length === 0);
  const lacksCustomers = useFromStore((store) => store.rows('customers').length === 0);
  if (!lacksProducts && !lacksCustomers) return null;
  return (
    <>
      <SectionHeading title="Get started" />
      {lacksProducts && (
        <MenuRow
          title="Add your first product"
          hint="A photo, a price, and what a box covers"
          icon="grid-outline"
          onPress={() => navigation.navigate('ProductEdit')}
        />
      )}
      {lacksCustomers && (
        <MenuRow
          title="Add a customer"
          hint="A name is enough to begin with"
          icon="person-add-outline"
          tone="blue"
          onPress={() => navigation.navigate('CustomerEdit')}
        />
      )}
    </>
  );
}

function RecentQuotations({ arriving }: { arriving: boolean }): ReactElement {
  const navigation = useNavigation();
  const quotations = useRows('quotations');
  const unsaved = useWorkingCopies().slice(0, UNSAVED);
  const recent = useMemo(() => newestFirst(quotations).slice(0, RECENT), [quotations]);
  const empty = recent.length + unsaved.length === 0;
  return (
    <>
      <SectionHeading title="Recent quotations">
        {!empty && <Button kind="link" title="See all" onPress={() => navigation.navigate('Tabs', { screen: 'Quotations' })} />}
      </SectionHeading>
      {unsaved.map((copy) => (
        <WorkingCopyCard key={copy.id} copy={copy} />
      ))}
      {recent.map((row) => (
        <QuotationListCard key={row.id} quotation={row} />
      ))}
      {empty && arriving && <Loading what="Getting the shop's quotations" />}
      {empty && !arriving && (
        <EmptyState icon="document-text-outline" title="Nothing quoted yet" hint="Start with New quotation, above." />
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const editor = useOpenEditor();
  const arriving = useFromStore((store) => store.status().firstSync !== null);
  return (
    <TabPage>
      <TodaysFigures />
      <HStack wrap align="stretch" gap={space.md}>
        <Button
          kind="outline"
          icon="scan-outline"
          title="Scan"
          style={styles.action}
          onPress={() => navigation.navigate('Tabs', { screen: 'Scan' })}
        />
        <Button icon="add" title="New quotation" style={styles.action} onPress={() => editor.startNew()} />
      </HStack>
      {!arriving && <FirstSteps />}
      <RecentQuotations arriving={arriving} />
    </TabPage>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
