import type { ReactElement } from 'react';
import { ProductFacts } from '@/components/catalogue/ProductFacts';
import { ProductGallery } from '@/components/catalogue/ProductGallery';
import { WriteMark } from '@/components/sync/WriteMark';
import { Button, IconButton } from '@/components/ui/Button';
import { NotHere } from '@/components/ui/NotHere';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import type { ScreenProps } from '@/constants/routes';
import { useAction } from '@/hooks/useAction';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useRecord } from '@/hooks/useRecord';
import { useShopStore } from '@/hooks/useShopStore';

export function ProductScreen({ navigation, route }: ScreenProps<'Product'>): ReactElement {
  const { id } = route.params;
  const store = useShopStore();
  const found = useRecord('products', id);
  const { addToCurrent } = useOpenEditor();
  const { busy, run } = useAction();
  if (found.state !== 'ready') {
    return (
      <Page title="Product detail">
        <NotHere state={found.state} what="product" />
      </Page>
    );
  }

  const product = found.record;
  const bringBack = (): void => void run(() => store.update('products', id, { archived: false }));
  return (
    <Page
      title="Product detail"
      action={
        <IconButton
          icon="create-outline"
          label="Edit product"
          tone="grey"
          onPress={() => navigation.navigate('ProductEdit', { id })}
        />
      }
      footer={
        product.archived ? (
          <Button icon="arrow-undo-outline" title="Bring back to the catalogue" busy={busy} onPress={bringBack} />
        ) : (
          <Button icon="add" title="Add to current quotation" onPress={() => addToCurrent(product)} />
        )
      }
    >
      <WriteMark resource="products" id={id} />
      {product.archived && (
        <Notice tone="amber" icon="archive-outline" message="This product is archived, so it cannot be added to a quotation." />
      )}
      <ProductGallery product={product} />
      <ProductFacts product={product} />
      {!product.archived && (
        <Button
          compact
          kind="outline"
          icon="qr-code-outline"
          title="Print QR tag"
          onPress={() => navigation.navigate('Tags', { id })}
        />
      )}
    </Page>
  );
}
