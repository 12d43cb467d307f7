import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function ProductEditScreen(): ReactElement {
  return <Page title="ProductEdit">{null}</Page>;
}
