import type { ReactElement } from 'react';
import { PdfProgress } from '@/components/quotations/PdfProgress';
import { PreviewSheet } from '@/components/quotations/PreviewSheet';
import { Button, IconButton } from '@/components/ui/Button';
import { HStack, VStack } from '@/components/ui/Stacks';
import { space } from '@/constants/theme';
import { useEditorActions } from '@/hooks/editor/useEditorActions';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';

/** On a phone they make way for the keyboard, which leaves the total just above it. */
export function ActionButtons({ stacked }: { stacked?: boolean }): ReactElement {
  const { saveDraft, send, preview, progress, previewView } = useEditorActions();
  const typing = useKeyboardShown();
  return (
    <>
      {stacked && (
        <VStack gap={space.sm}>
          <HStack>
            <Button grow compact kind="outline" title="Preview" onPress={preview} />
            <Button grow compact kind="outline" title="Save draft" onPress={saveDraft} />
          </HStack>
          <Button icon="paper-plane-outline" title="Mark sent" onPress={send} />
        </VStack>
      )}
      {!stacked && !typing && (
        <HStack>
          <IconButton icon="eye-outline" tone="accent" label="Preview" onPress={preview} />
          <Button grow kind="outline" title="Save draft" onPress={saveDraft} />
          <Button grow title="Mark sent" onPress={send} />
        </HStack>
      )}
      <PdfProgress progress={progress} />
      <PreviewSheet view={previewView} />
    </>
  );
}
