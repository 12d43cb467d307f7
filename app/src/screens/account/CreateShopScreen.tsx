import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function CreateShopScreen(): ReactElement {
  return <Page title="CreateShop">{null}</Page>;
}
