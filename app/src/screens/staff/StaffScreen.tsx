import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function StaffScreen(): ReactElement {
  return <Page title="Staff">{null}</Page>;
}
