import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function ShopSettingsScreen(): ReactElement {
  return <Page title="ShopSettings">{null}</Page>;
}
