import { contentOf, type Quotation } from '@quotation/domain/records/quotation';
import { mayBecome } from '@quotation/domain/records/quotationStatus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { HStack, VStack } from '@/components/ui/Stacks';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useMarkSent } from '@/hooks/useMarkSent';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useQuotationPdf } from '@/hooks/useQuotationPdf';
import { useWorkingCopies } from '@/hooks/useWorkingCopies';
import { AnswerButtons } from './AnswerButtons';
import { OrderButtons } from './OrderButtons';
import { PdfProgress } from './PdfProgress';

/** Give it the quotation as of today, from `withExpiry`. */
export function NextActions({ quotation }: { quotation: Quotation }): ReactElement {
  const { id, status, updatedAt } = quotation;
  const { run } = useAction();
  const editor = useOpenEditor();
  const unsaved = useWorkingCopies().some((copy) => copy.id === id);
  const sending = useMarkSent();
  const pdf = useQuotationPdf(quotation);
  const markSent = (): Promise<unknown> => sending.markSent({ id, content: contentOf(quotation), baseUpdatedAt: updatedAt });
  const lesser = { compact: true, kind: 'outline', style: styles.lesser } as const;
  return (
    <VStack gap={space.sm}>
      {status === 'draft' && unsaved && (
        <Notice tone="amber" message="This draft has unsaved changes on this device. Edit it to send or discard them." />
      )}
      {mayBecome(status, 'sent') && (
        <HStack align="stretch">
          <Button grow kind="outline" icon="create-outline" title="Edit" onPress={() => editor.edit(quotation)} />
          <Button grow icon="paper-plane-outline" title="Mark sent" disabled={unsaved} onPress={() => void run(markSent)} />
        </HStack>
      )}
      {mayBecome(status, 'accepted') && <AnswerButtons quotation={quotation} />}
      {status === 'accepted' && <OrderButtons quotation={quotation} />}
      <HStack wrap align="stretch">
        {status !== 'draft' && (
          <Button {...lesser} icon="share-outline" title="Share again" onPress={() => void run(pdf.share)} />
        )}
        {status !== 'draft' && <Button {...lesser} icon="print-outline" title="Print" onPress={() => void run(pdf.print)} />}
        <Button {...lesser} icon="copy-outline" title="Duplicate" onPress={() => editor.duplicate(quotation)} />
      </HStack>
      <PdfProgress progress={sending.progress ?? pdf.progress} />
    </VStack>
  );
}

const styles = StyleSheet.create({ lesser: { flexGrow: 1, paddingHorizontal: space.sm } });
