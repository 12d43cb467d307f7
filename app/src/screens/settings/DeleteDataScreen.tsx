import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function DeleteDataScreen(): ReactElement {
  return <Page title="DeleteData">{null}</Page>;
}
