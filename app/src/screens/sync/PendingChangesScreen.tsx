import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function PendingChangesScreen(): ReactElement {
  return <Page title="PendingChanges">{null}</Page>;
}
