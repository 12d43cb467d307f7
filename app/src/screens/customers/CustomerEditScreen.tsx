import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function CustomerEditScreen(): ReactElement {
  return <Page title="CustomerEdit">{null}</Page>;
}
