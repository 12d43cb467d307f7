import type { ReactElement } from 'react';
import { TabPage } from '@/components/ui/Page';

export function MoreScreen(): ReactElement {
  return <TabPage>{null}</TabPage>;
}
