import { readNumber, typedText } from '@quotation/domain/typedNumber';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Hairline, HStack, VStack } from '@/components/ui/Stacks';
import { space } from '@/constants/theme';
import { linesIn } from '@/hooks/editor/reducer';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { counted } from '@/services/counted';
import { roomTitle } from '@/services/editor/wording';
import { EditorInput } from './EditorInput';

export function RoomOptions({ room }: { room: string | null }): ReactElement {
  const editor = useEditor();
  const copy = useEditorState((state) => state.copy);
  const lines = linesIn(copy, room);
  const ids = lines.map((line) => line.id);
  const discounts = new Set(lines.map((line) => line.lineDiscountPct));
  const [typed, setTyped] = useState(discounts.size === 1 ? [...discounts].join('') : '');
  const reading = readNumber(typed, 'percent', 'Discount');
  const place = room === null ? -1 : copy.rooms.indexOf(room);

  const discount = (): void => {
    if (!reading.ok) return;
    editor.closeSheet();
    const edit = { type: 'discountRoom', room, discount: typedText(reading.value || null) } as const;
    editor.applyWithUndo(
      edit,
      ids,
      `${reading.value ? `${reading.value}% off` : 'No discount on'} ${counted(ids.length, 'line')}`,
    );
  };
  const remove = (): void => {
    editor.closeSheet();
    editor.applyWithUndo({ type: 'removeRoom', room }, ids, `Removed ${roomTitle(room)}`);
  };
  const small = { grow: true, compact: true, kind: 'outline' } as const;
  return (
    <VStack>
      {lines.length > 0 && (
        <>
          <HStack align="flex-start">
            <EditorInput
              grow
              name="roomDiscount"
              label="Discount % on every line"
              placeholder="0"
              value={typed}
              error={reading.ok ? undefined : reading.message}
              onChangeText={setTyped}
              onSubmitEditing={discount}
            />
            <Button compact title="Apply" onPress={discount} style={{ minHeight: 46, marginTop: space.xl - 2 }} />
          </HStack>
          <Hairline />
        </>
      )}
      <HStack>
        <Button
          {...small}
          icon="pencil-outline"
          title={room === null ? 'Name it' : 'Rename'}
          onPress={() => editor.openSheet({ kind: 'renameRoom', room })}
        />
        <Button {...small} icon="copy-outline" title="Copy room" onPress={() => editor.openSheet({ kind: 'copyRoom', room })} />
      </HStack>
      {room !== null && (
        <HStack>
          <Button
            {...small}
            icon="arrow-up"
            title="Move up"
            disabled={place <= 0}
            onPress={() => editor.apply({ type: 'shiftRoom', room, by: -1 })}
          />
          <Button
            {...small}
            icon="arrow-down"
            title="Move down"
            disabled={place === copy.rooms.length - 1}
            onPress={() => editor.apply({ type: 'shiftRoom', room, by: 1 })}
          />
        </HStack>
      )}
      <Button
        compact
        kind="dangerOutline"
        icon="trash-outline"
        title={ids.length > 0 ? `Remove with its ${counted(ids.length, 'line')}` : 'Remove room'}
        onPress={remove}
      />
    </VStack>
  );
}
