import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function SettingsScreen(): ReactElement {
  return <Page title="Settings">{null}</Page>;
}
