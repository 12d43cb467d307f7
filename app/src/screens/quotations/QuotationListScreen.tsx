import type { ReactElement } from 'react';
import { TabPage } from '@/components/ui/Page';

export function QuotationListScreen(): ReactElement {
  return <TabPage>{null}</TabPage>;
}
