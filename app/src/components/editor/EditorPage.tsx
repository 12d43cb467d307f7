import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { takesScans } from '@/hooks/editor/editorView';
import { useCurrentRoom, useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useEditorScan } from '@/hooks/editor/useEditorScan';
import { useIsWide } from '@/hooks/useIsWide';
import { useRow } from '@/hooks/useRow';
import { useTypedScans } from '@/hooks/useTypedScans';
import { useIsKept } from '@/hooks/useWorkingCopies';
import { holdsWork } from '@/services/editor/workingCopy';
import { ActionButtons } from './ActionButtons';
import { EditorForm } from './EditorForm';
import { StorageNotice } from './EditorNotices';
import { EditorSheets } from './EditorSheets';
import { ProductFinder } from './ProductFinder';
import { TotalsBar } from './TotalsBar';
import { TotalsPanel } from './TotalsPanel';

function CatalogueColumn(): ReactElement {
  const editor = useEditor();
  const room = useCurrentRoom();
  useEffect(() => editor.show({ wanted: editor.state.wanted ?? 'catalogue' }), [editor]);
  return (
    <View role="region" aria-label="Catalogue" style={[styles.side, styles.catalogue]}>
      <View style={styles.heading}>
        <SectionHeading title={room ? `Add to ${room}` : 'Catalogue'} />
      </View>
      <ProductFinder name="catalogue" />
      <Txt variant="meta" style={styles.keys}>
        ↑ ↓ and Enter add a line. Type its quantity, and Enter comes back here.
      </Txt>
    </View>
  );
}

function TotalsColumn(): ReactElement {
  return (
    <View style={[styles.side, styles.totals]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.padded}>
        <SectionHeading title="Discount and totals" />
        <TotalsPanel figuresLast />
      </ScrollView>
      <View style={styles.padded}>
        <StorageNotice />
        <ActionButtons stacked />
      </View>
    </View>
  );
}

function TypedScans(): null {
  useTypedScans(useEditorScan(true), useEditorState(takesScans));
  return null;
}

// Made once, so that a change of the page's subtitle redraws none of them.
const FORM = <EditorForm />;
const CATALOGUE = <CatalogueColumn />;
const TOTALS = <TotalsColumn />;
const FOOTER = (
  <>
    <StorageNotice />
    <TotalsBar />
    <ActionButtons />
  </>
);

export function EditorPage(): ReactElement {
  const editor = useEditor();
  const wide = useIsWide();
  const unsaved = useEditorState(({ copy }) => holdsWork(copy));
  const saved = useRow('quotations', editor.state.copy.id);
  const kept = useIsKept(editor.state.copy.id);
  const state = unsaved ? `Unsaved${kept ? ', kept on this device' : ''}` : saved && 'Draft';
  return (
    <Page
      title={saved ? `Edit ${saved.number ?? 'draft'}` : 'New quotation'}
      subtitle={state}
      action={
        <IconButton icon="ellipsis-vertical" label="Duplicate or discard" onPress={() => editor.openSheet({ kind: 'menu' })} />
      }
      scroll={false}
      footer={!wide && FOOTER}
    >
      <View style={styles.columns}>
        {wide && CATALOGUE}
        <View style={styles.lines}>{FORM}</View>
        {wide && TOTALS}
      </View>
      <EditorSheets />
      <TypedScans />
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  lines: { flex: 1, minWidth: 0 },
  side: { backgroundColor: palette.card, borderColor: palette.hairline },
  catalogue: { width: '28%', maxWidth: 400, borderRightWidth: 1 },
  totals: { width: '28%', maxWidth: 360, borderLeftWidth: 1 },
  heading: { paddingHorizontal: space.md, paddingTop: space.md },
  padded: { padding: space.md, gap: space.md },
  keys: { padding: space.md, borderTopWidth: 1, borderTopColor: palette.hairline },
});
