import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function CustomerListScreen(): ReactElement {
  return <Page title="CustomerList">{null}</Page>;
}
