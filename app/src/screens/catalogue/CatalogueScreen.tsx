import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CatalogueRow } from '@/components/catalogue/CatalogueRow';
import { NoProducts, ProductFilters } from '@/components/catalogue/ProductFilters';
import { IconButton } from '@/components/ui/Button';
import { Fab } from '@/components/ui/Fab';
import { TabPage } from '@/components/ui/Page';
import { PageList } from '@/components/ui/PageList';
import { useBrowsing } from '@/hooks/useBrowsing';

export function CatalogueScreen(): ReactElement {
  const navigation = useNavigation();
  const browsing = useBrowsing();
  const add = (): void => navigation.navigate('ProductEdit');
  return (
    <TabPage
      scroll={false}
      action={<IconButton icon="print-outline" label="Print QR tags" tone="grey" onPress={() => navigation.navigate('Tags')} />}
      toolbar={<ProductFilters browsing={browsing} withArchived />}
      floating={<Fab label="New product" onPress={add} />}
    >
      <PageList
        items={browsing.products}
        topFor={`${browsing.shelf} ${browsing.query}`}
        render={(product) => (
          <CatalogueRow product={product} onPress={() => navigation.navigate('Product', { id: product.id })} />
        )}
        empty={<NoProducts browsing={browsing} onAdd={add} />}
      />
    </TabPage>
  );
}
