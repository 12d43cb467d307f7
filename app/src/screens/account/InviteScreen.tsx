import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function InviteScreen(): ReactElement {
  return <Page title="Invite">{null}</Page>;
}
