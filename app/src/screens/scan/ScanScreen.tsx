import type { ReactElement } from 'react';
import { TabPage } from '@/components/ui/Page';

export function ScanScreen(): ReactElement {
  return <TabPage>{null}</TabPage>;
}
