import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function PurchaseOrderListScreen(): ReactElement {
  return <Page title="PurchaseOrderList">{null}</Page>;
}
