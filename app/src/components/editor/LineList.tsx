import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useCurrentRoom, useEditor, useEditorState, useWhenWanted } from '@/hooks/editor/useEditor';
import { useReveal } from '@/hooks/editor/useReveal';
import { useDrawnLines } from '@/hooks/useDrawnLines';
import { useIsWide } from '@/hooks/useIsWide';
import { readCopy } from '@/services/editor/readCopy';
import { roomTitle } from '@/services/editor/wording';
import { LineRow } from './LineRow';
import { RoomHeading } from './RoomHeading';

const MANY_LINES = 40;

function AddButtons({ findProducts }: { findProducts: () => void }): ReactElement {
  const editor = useEditor();
  const reveal = useReveal();
  const block = useRef<View>(null);
  const room = useCurrentRoom();
  const error = useEditorState(({ copy, refusal }) => readCopy(copy).errors.lines ?? refusal.lines);
  useWhenWanted('lines', () => reveal(block.current));
  return (
    <View ref={block} style={{ gap: space.xs }}>
      <FieldError message={error} />
      {room && (
        <Txt variant="meta" numberOfLines={1}>
          New lines go to {room}
        </Txt>
      )}
      <HStack>
        <Button grow kind="dashed" icon="add-circle-outline" title="Add products" onPress={findProducts} />
        <Button
          kind="dashed"
          icon="scan-outline"
          title="Scan"
          label="Scan tags"
          style={{ paddingHorizontal: space.lg }}
          onPress={() => editor.show({ openLineId: null, sheets: [{ kind: 'scan' }] })}
        />
      </HStack>
      <HStack justify="space-around" gap={0}>
        <Button kind="link" icon="construct-outline" title="Custom line" onPress={() => editor.addCustom('')} />
        <Button kind="link" icon="home-outline" title="Add room" onPress={() => editor.openSheet({ kind: 'addRoom' })} />
      </HStack>
    </View>
  );
}

export function LineList(): ReactElement {
  const editor = useEditor();
  const wide = useIsWide();
  const outline = useEditorState((state) => state.outline);
  const hasRooms = outline.some(({ room }) => room !== null);
  const allIds = outline.flatMap(({ ids }) => ids);
  const drawn = useDrawnLines(allIds);
  const findProducts = (): void =>
    editor.show(wide ? { wanted: 'catalogue' } : { openLineId: null, sheets: [{ kind: 'products' }] });
  return (
    <VStack gap={space.sm}>
      <SectionHeading title="Lines" />
      {outline.length === 0 && (
        <Txt variant="prose" color={palette.inkMuted}>
          Pick a product or scan its tag, then type the area. The boxes and the total follow.
        </Txt>
      )}
      <View style={styles.flow}>
        {outline.map(({ room, ids }) => (
          <View key={room ?? ''} style={styles.flow} {...(hasRooms && { role: 'region', 'aria-label': roomTitle(room) })}>
            {hasRooms && <RoomHeading room={room} onAdd={findProducts} />}
            {ids.map((id) => drawn.has(id) && <LineRow key={id} id={id} amongMany={allIds.length > MANY_LINES} />)}
          </View>
        ))}
      </View>
      <AddButtons findProducts={findProducts} />
    </VStack>
  );
}

// In nested flex columns a browser lays every line out again on each keystroke. In block flow it does only the one that changed.
const styles = StyleSheet.create({ flow: Platform.OS === 'web' ? { display: 'block' as 'flex' } : {} });
