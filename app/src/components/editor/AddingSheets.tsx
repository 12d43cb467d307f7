import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Viewfinder } from '@/components/scan/Viewfinder';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stacks';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { palette, sizes, space } from '@/constants/theme';
import { useCurrentRoom, useEditor } from '@/hooks/editor/useEditor';
import { useEditorScan } from '@/hooks/editor/useEditorScan';
import { OpenLineDock } from './OpenLineDock';
import { ProductFinder } from './ProductFinder';
import { LiveTotal } from './TotalsBar';

function AddingBar(): ReactElement {
  const editor = useEditor();
  const room = useCurrentRoom();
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

/** The camera rests while a figure is typed, or a tag passing through its view would cut the figure short. */
export function TagScanner(): ReactElement {
  const onScan = useEditorScan(false);
  const [typing, setTyping] = useState(false);
  const scanNext = (): void => {
    Keyboard.dismiss();
    setTyping(false);
  };
  return (
    <>
      {typing ? (
        <Tappable onPress={scanNext} style={styles.resting}>
          <Icon name="scan-outline" color={palette.onAccent} />
          <Txt variant="amount" color={palette.onAccent}>
            Scan the next tag
          </Txt>
        </Tappable>
      ) : (
        <Viewfinder onScan={onScan} />
      )}
      <OpenLineDock onFocus={() => setTyping(true)} onDone={scanNext} />
      <AddingBar />
    </>
  );
}

const styles = StyleSheet.create({
  resting: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    backgroundColor: palette.bar,
  },
  bar: { paddingHorizontal: space.md, paddingVertical: 6, borderTopWidth: 1, borderTopColor: palette.hairline },
});
