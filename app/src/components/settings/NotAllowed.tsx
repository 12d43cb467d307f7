import { NOT_ALLOWED } from '@quotation/domain/permissions';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';

/** Stands in for a screen that is the owner's. */
export function NotAllowed({ title }: { title: string }): ReactElement {
  return (
    <Page title={title}>
      <EmptyState icon="lock-closed-outline" title={NOT_ALLOWED} hint="Ask the shop's owner." />
    </Page>
  );
}
