import type { ReactElement } from 'react';
import { Loading } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { PreviewView } from '@/hooks/useQuotationPreview';
import { PagesView } from '@/platform/PagesView';
import { missingPhotosNote } from '@/services/quotations/handOver';
import { stepText } from './PdfProgress';

/** An A4 page in CSS pixels, and a margin around it. */
const PAGES_WIDTH = 818;

export function PreviewSheet({ view }: { view: PreviewView | null }): ReactElement | null {
  if (!view) return null;
  const { draft, pages, progress, close } = view;
  const missing = pages && missingPhotosNote(pages.missingPhotos);
  return (
    <Sheet
      tall
      title="Preview"
      subtitle={draft ? 'What the customer will get. Nothing is sent yet' : 'As the customer has it'}
      onClose={close}
      footer={missing ? <Notice tone="amber" message={missing} /> : undefined}
    >
      {pages ? (
        <PagesView html={pages.html} width={PAGES_WIDTH} label="Pages of the quotation" />
      ) : (
        <Loading what={stepText(progress)} />
      )}
    </Sheet>
  );
}
