import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { pageColumn } from '@/components/ui/Page';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { space } from '@/constants/theme';
import { useEditor, useEditorState, useWhenWanted } from '@/hooks/editor/useEditor';
import { RevealContext, useReveal, useRevealingScroll } from '@/hooks/editor/useReveal';
import { useToday } from '@/hooks/useToday';
import { CustomerChoice } from './CustomerChoice';
import { EditorInput } from './EditorInput';
import { OldPricesNotice, OldTaxNotice, SentMeanwhileNotice } from './EditorNotices';
import { LineList } from './LineList';

function NotesAndValidity(): ReactElement {
  const editor = useEditor();
  const reveal = useReveal();
  const today = useToday();
  const block = useRef<View>(null);
  const notes = useEditorState(({ copy }) => copy.notes);
  const validUntil = useEditorState(({ copy }) => copy.validUntil);
  const notesError = useEditorState(({ refusal }) => refusal.notes);
  const dateError = useEditorState(({ refusal }) => refusal.validUntil);
  useWhenWanted('validUntil', () => reveal(block.current));
  return (
    <View ref={block} style={styles.block}>
      <SectionHeading title="Validity and notes" />
      <Card>
        <DateField
          required
          label="Valid until"
          earliest={today}
          value={validUntil}
          error={dateError}
          onChange={(date) => editor.apply({ type: 'set', changes: { validUntil: date } })}
        />
        <EditorInput
          multiline
          name="notes"
          kind="text"
          label="Notes"
          placeholder="Printed on the quotation"
          value={notes}
          error={notesError}
          onFocus={() => reveal(block.current)}
          onChangeText={(text) => editor.apply({ type: 'set', changes: { notes: text } })}
        />
      </Card>
    </View>
  );
}

export function EditorForm(): ReactElement {
  const { reveal, scrollProps, contentRef } = useRevealingScroll();
  return (
    <RevealContext value={reveal}>
      <ScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={[pageColumn, styles.content]}>
          <SentMeanwhileNotice />
          <OldTaxNotice />
          <OldPricesNotice />
          <CustomerChoice />
          <LineList />
          <NotesAndValidity />
        </View>
      </ScrollView>
    </RevealContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.md, paddingBottom: space.xl, gap: space.md },
  block: { gap: space.sm },
});
