import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function PurchaseOrderScreen(): ReactElement {
  return <Page title="PurchaseOrder">{null}</Page>;
}
