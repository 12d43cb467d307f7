import type { ReactElement } from 'react';
import { TabPage } from '@/components/ui/Page';

export function HomeScreen(): ReactElement {
  return <TabPage>{null}</TabPage>;
}
