import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { VStack } from '@/components/ui/Stacks';
import { palette, space } from '@/constants/theme';
import { useEditorState, useLineState } from '@/hooks/editor/useEditor';
import { LineFields, type LineFieldEvents } from './LineFields';
import { lineName, LineSummary } from './LineSummary';

/** The line just picked or scanned, at the foot of its sheet: above the keypad and under the thumb. */
export function OpenLineDock(events: LineFieldEvents): ReactElement | null {
  const id = useEditorState(({ openLineId }) => openLineId ?? '');
  const name = useLineState(id, lineName);
  if (!name) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.dock}>
      <VStack key={id} role="group" aria-label={name} gap={space.sm} style={styles.line}>
        <LineSummary id={id} fieldsOut />
        <LineFields id={id} {...events} />
      </VStack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dock: { flexGrow: 0, flexShrink: 1, borderTopWidth: 2, borderTopColor: palette.accent, backgroundColor: palette.card },
  line: { paddingHorizontal: space.md, paddingTop: 10, paddingBottom: space.xs },
});
