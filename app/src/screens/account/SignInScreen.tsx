import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function SignInScreen(): ReactElement {
  return <Page title="SignIn">{null}</Page>;
}
