import { memo, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { palette, radii, space } from '@/constants/theme';
import { faultsOf, isAdding } from '@/hooks/editor/editorView';
import { useEditor, useEditorState, useLineState } from '@/hooks/editor/useEditor';
import { useReveal } from '@/hooks/editor/useReveal';
import { LineFields } from './LineFields';
import { lineName, LineSummary } from './LineSummary';

/** A compact line, whose fields come out in place. */
export const LineRow = memo(function LineRow({ id, amongMany }: { id: string; amongMany: boolean }): ReactElement | null {
  const editor = useEditor();
  const reveal = useReveal();
  const card = useRef<View>(null);
  const name = useLineState(id, lineName);
  const open = useEditorState((state) => state.openLineId === id && !isAdding(state));
  const faulty = useLineState(id, (line, state) => faultsOf(state, line).length > 0);
  const refusal = useEditorState((state) => open && state.refusal);
  useEffect(() => void (refusal && reveal(card.current)), [refusal, reveal]);
  if (!name) return null;

  const close = (): void => {
    Keyboard.dismiss();
    editor.show({ openLineId: null, wanted: 'catalogue' });
  };
  const toggle = (): void => editor.show(open ? { openLineId: null } : { openLineId: id, wanted: `${id}.amount` });
  return (
    <View
      ref={card}
      role="group"
      aria-label={name}
      style={[styles.card, amongMany && !open && styles.unpaintedOffScreen, faulty && styles.faulty, open && styles.open]}
    >
      <Tappable aria-expanded={open} onPress={toggle} style={styles.summary}>
        <LineSummary id={id} fieldsOut={open} />
      </Tappable>
      {open && (
        <View style={styles.fields} onLayout={() => reveal(card.current)}>
          <LineFields id={id} onDone={close} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    marginBottom: 6,
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  // Otherwise a browser goes over every row of a long quotation to paint one keystroke.
  unpaintedOffScreen: Platform.OS === 'web' ? ({ contentVisibility: 'auto', containIntrinsicSize: 'auto 78px' } as object) : {},
  faulty: { borderColor: palette.danger },
  open: { borderColor: palette.accent },
  summary: { padding: 10, borderRadius: radii.card },
  fields: { paddingHorizontal: 10, paddingBottom: space.sm },
});
