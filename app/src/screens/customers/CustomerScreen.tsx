import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function CustomerScreen(): ReactElement {
  return <Page title="Customer">{null}</Page>;
}
