import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function QuotationDetailScreen(): ReactElement {
  return <Page title="QuotationDetail">{null}</Page>;
}
