import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function PasswordResetScreen(): ReactElement {
  return <Page title="PasswordReset">{null}</Page>;
}
