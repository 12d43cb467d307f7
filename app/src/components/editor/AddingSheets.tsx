import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Viewfinder } from '@/components/scan/Viewfinder';
import { Button } from '@/components/ui/Button';
import { palette, space } from '@/constants/theme';
import { HStack } from '@/components/ui/Stacks';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useEditorScan } from '@/hooks/editor/useEditorScan';
import { roomTitle } from '@/services/editor/wording';
import { OpenLineDock } from './OpenLineDock';
import { ProductFinder } from './ProductFinder';
import { LiveTotal } from './TotalsBar';

function AddingBar(): ReactElement {
  const editor = useEditor();
  const room = useEditorState(({ copy }) => copy.rooms.length > 0 && roomTitle(copy.currentRoom));
  return (
    <HStack style={styles.bar}>
      <LiveTotal small />
      {room && <Button compact kind="tint" title="Next room" onPress={() => editor.openSheet({ kind: 'chooseRoom' })} />}
      <Button compact title="Done" onPress={editor.closeSheet} />
    </HStack>
  );
}

/** Stays open for any number of picks. */
export function ProductPicker(): ReactElement {
  const editor = useEditor();
  return (
    <>
      <ProductFinder name="picker" onFocus={() => editor.show({ openLineId: null })} />
      <OpenLineDock onDone={() => editor.show({ wanted: 'picker' })} />
      <AddingBar />
    </>
  );
}

export function TagScanner(): ReactElement {
  return (
    <>
      <Viewfinder onScan={useEditorScan(false)} style={styles.camera} />
      <OpenLineDock onDone={Keyboard.dismiss} />
      <AddingBar />
    </>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, overflow: 'hidden' },
  bar: { paddingHorizontal: space.md, paddingVertical: 6, borderTopWidth: 1, borderTopColor: palette.hairline },
});
