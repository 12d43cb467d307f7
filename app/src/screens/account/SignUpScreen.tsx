import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';

export function SignUpScreen(): ReactElement {
  return <Page title="SignUp">{null}</Page>;
}
