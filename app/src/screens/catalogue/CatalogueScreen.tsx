import type { ReactElement } from 'react';
import { TabPage } from '@/components/ui/Page';

export function CatalogueScreen(): ReactElement {
  return <TabPage>{null}</TabPage>;
}
