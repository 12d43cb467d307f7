import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function EditorScreen(): ReactElement {
  return <Page title="Editor">{null}</Page>;
}
