import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { VStack } from '@/components/ui/Stacks';
import { palette, space } from '@/constants/theme';
import { useEditorState } from '@/hooks/editor/useEditor';
import { LineFields, type LineFieldEvents } from './LineFields';
import { lineName, LineSummary } from './LineSummary';

/** The line just picked or scanned, at the foot of its sheet: above the keypad and under the thumb. */
export function OpenLineDock(events: LineFieldEvents): ReactElement | null {
  const line = useEditorState(({ lines, openLineId }) => lines.get(openLineId ?? ''));
  if (!line) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.dock}>
      <VStack key={line.id} role="group" aria-label={lineName(line)} gap={space.sm} style={styles.line}>
        <LineSummary line={line} fieldsOut />
        <LineFields line={line} {...events} />
      </VStack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dock: { flexGrow: 0, flexShrink: 1, borderTopWidth: 2, borderTopColor: palette.accent, backgroundColor: palette.card },
  line: { paddingHorizontal: space.md, paddingTop: 10, paddingBottom: space.xs },
});
