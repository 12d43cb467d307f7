import { useMemo, type ReactElement } from 'react';
import { CatalogueRow } from '@/components/catalogue/CatalogueRow';
import { NoProducts, ProductFilters } from '@/components/catalogue/ProductFilters';
import { Button, IconButton } from '@/components/ui/Button';
import { Checkbox, Segmented, Tick } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PageList } from '@/components/ui/PageList';
import type { ScreenProps } from '@/constants/routes';
import { useBrowsing } from '@/hooks/useBrowsing';
import { useTagPrinting } from '@/hooks/useTagPrinting';
import { TAG_LAYOUTS, type TagLayout } from '@/services/documents/tags/layouts';
import { counted } from '@/services/counted';

const LAYOUT_CHOICES = Object.values<TagLayout>(TAG_LAYOUTS).map((value) => ({ value, title: value.title }));

export function TagsScreen({ navigation, route }: ScreenProps<'Tags'>): ReactElement {
  const firstId = route.params?.id;
  const browsing = useBrowsing();
  const { chosen, count, layout, problem, busy, choose, setLayout, print } = useTagPrinting(firstId);
  const found = useMemo(
    () => [...browsing.products.filter(({ id }) => id === firstId), ...browsing.products.filter(({ id }) => id !== firstId)],
    [browsing.products, firstId],
  );
  const ids = found.map(({ id }) => id);
  const canPrint = count > 0 && !problem;
  const selectAll = (
    <Checkbox title={`Select all ${ids.length}`} checked={ids.every((id) => chosen.has(id))} onChange={(on) => choose(ids, on)} />
  );
  return (
    <Page
      title="QR tags"
      subtitle="Print at actual size (100%)"
      // The Tab key reaches the main button only after the last product.
      action={<IconButton icon="print-outline" label="Print" tone="grey" disabled={!canPrint} onPress={print} />}
      scroll={false}
      toolbar={<ProductFilters browsing={browsing} />}
      footer={
        <>
          <Notice message={problem} />
          <Segmented label="Labels" choices={LAYOUT_CHOICES} value={layout} onChange={setLayout} />
          <Button
            icon="print-outline"
            title={count === 0 ? 'Select products to print' : `Print ${counted(count, 'tag')}`}
            disabled={!canPrint}
            busy={busy}
            onPress={print}
          />
        </>
      }
    >
      <PageList
        items={found}
        topFor={`${browsing.shelf} ${browsing.query}`}
        header={ids.length > 1 ? selectAll : undefined}
        render={(product) => {
          const checked = chosen.has(product.id);
          return (
            <CatalogueRow product={product} role="checkbox" aria-checked={checked} onPress={() => choose([product.id], !checked)}>
              <Tick checked={checked} />
            </CatalogueRow>
          );
        }}
        empty={<NoProducts browsing={browsing} onAdd={() => navigation.navigate('ProductEdit')} />}
      />
    </Page>
  );
}
