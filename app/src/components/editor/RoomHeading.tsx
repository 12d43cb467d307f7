import { showMoney } from '@quotation/domain/money';
import { roomSubtotal } from '@quotation/domain/rooms';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { HStack, Spread } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { linesIn } from '@/hooks/editor/reducer';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useShop } from '@/hooks/useShop';
import { readLine } from '@/services/editor/readLine';
import { roomTitle } from '@/services/editor/wording';

function Subtotal({ room }: { room: string | null }): ReactElement {
  const { currency } = useShop();
  const subtotal = useEditorState(({ copy }) => {
    const priced = linesIn(copy, room).map((line) => readLine(line, copy.taxPct).priced);
    return priced.includes(null) ? null : roomSubtotal(priced.filter((line) => line !== null));
  });
  return (
    <Txt color={palette.inkMiddle} style={{ marginRight: space.xs }}>
      {subtotal !== null && showMoney(subtotal, currency)}
    </Txt>
  );
}

export function RoomHeading({ room, onAdd }: { room: string | null; onAdd: () => void }): ReactElement {
  const editor = useEditor();
  const current = useEditorState(({ copy }) => copy.currentRoom === room);
  const title = roomTitle(room);
  const add = (): void => {
    editor.apply({ type: 'enterRoom', room });
    onAdd();
  };
  return (
    <HStack gap={0}>
      <HStack grow gap={6}>
        <Icon name={current ? 'home' : 'home-outline'} size={16} color={current ? palette.accent : palette.inkMuted} />
        <Spread style={styles.words}>
          <Txt variant="amount" role="heading" aria-level={3} numberOfLines={1} style={styles.title}>
            {title}
          </Txt>
          <Subtotal room={room} />
        </Spread>
      </HStack>
      <IconButton icon="add" label={`Add to ${title}`} onPress={add} />
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${title}`}
        onPress={() => editor.openSheet({ kind: 'room', room })}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, columnGap: 6 }, title: { flexGrow: 1, flexBasis: 80 } });
