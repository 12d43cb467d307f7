import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function AnalyticsScreen(): ReactElement {
  return <Page title="Analytics">{null}</Page>;
}
