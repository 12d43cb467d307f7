import type { Product } from '@quotation/domain/records/product';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ProductFields } from '@/components/catalogue/ProductFields';
import { Button } from '@/components/ui/Button';
import { NotHere } from '@/components/ui/NotHere';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import type { ScreenProps } from '@/constants/routes';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProductForm } from '@/hooks/useProductForm';
import { useRecord } from '@/hooks/useRecord';
import { askToConfirm, showToast } from '@/services/prompts';

function ProductFormPage({ product }: { product?: Product }): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const form = useProductForm(product);
  const [photoBusy, setPhotoBusy] = useState(false);
  useLeaveGuard({ dirty: form.dirty || photoBusy, busy: form.busy });

  const leaveSaying = (message: string) => (): void => {
    showToast(message);
    goBack();
  };
  const save = (): void => form.save(leaveSaying('Product saved'));
  // The tag must show what was typed, so it is saved first.
  const printTag = (): void => form.save(({ id }) => navigation.dispatch(StackActions.replace('Tags', { id })));
  const archive = (): void =>
    void askToConfirm({
      title: 'Archive this product?',
      message: 'It leaves the catalogue and cannot be added to quotations. Old quotations keep it, and you can bring it back.',
      confirm: 'Archive',
      danger: true,
      onConfirm: () => form.save(leaveSaying('Product archived'), { archived: true }),
    });

  return (
    <Page
      title={product ? 'Edit product' : 'New product'}
      footer={
        <>
          <Notice message={form.failure} />
          <Button title="Save product" busy={form.busy} disabled={photoBusy} onPress={save} />
        </>
      }
    >
      <ProductFields form={form} onPhotoBusy={setPhotoBusy} />
      {!product?.archived && (
        <Button compact kind="outline" icon="qr-code-outline" title="Print QR tag" disabled={photoBusy} onPress={printTag} />
      )}
      {product && !product.archived && (
        <Button compact kind="dangerOutline" icon="archive-outline" title="Archive" disabled={photoBusy} onPress={archive} />
      )}
    </Page>
  );
}

function SavedProduct({ id }: { id: string }): ReactElement {
  const found = useRecord('products', id);
  if (found.state === 'ready') return <ProductFormPage key={id} product={found.record} />;
  return (
    <Page title="Edit product">
      <NotHere state={found.state} what="product" />
    </Page>
  );
}

export function ProductEditScreen({ route }: ScreenProps<'ProductEdit'>): ReactElement {
  return route.params?.id ? <SavedProduct id={route.params.id} /> : <ProductFormPage />;
}
