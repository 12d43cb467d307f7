import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function ProductScreen(): ReactElement {
  return <Page title="Product">{null}</Page>;
}
