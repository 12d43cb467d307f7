import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function TagsScreen(): ReactElement {
  return <Page title="Tags">{null}</Page>;
}
