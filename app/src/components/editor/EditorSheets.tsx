import { nextRoomName } from '@quotation/domain/roomNames';
import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { HStack } from '@/components/ui/Stacks';
import type { EditorSession } from '@/hooks/editor/EditorSession';
import type { EditorSheet } from '@/hooks/editor/editorView';
import { linesIn, type Edit } from '@/hooks/editor/reducer';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useIsWide } from '@/hooks/useIsWide';
import { guardedClose } from '@/hooks/useLeaveGuard';
import { roomTitle } from '@/services/editor/wording';
import type { TypedLine } from '@/services/editor/workingCopy';
import { newId } from '@/services/newId';
import { ProductPicker, TagScanner } from './AddingSheets';
import { CustomerFinder } from './CustomerFinder';
import { EditorMenu } from './EditorMenu';
import { LineOptions } from './LineOptions';
import { lineName } from './LineSummary';
import { MeasuredTotal, MeasureForm } from './MeasureForm';
import { SwapFinder } from './ProductFinder';
import { RoomChooser, RoomNamer } from './RoomNamer';
import { RoomOptions } from './RoomOptions';
import { LiveTotal } from './TotalsBar';
import { TotalsPanel } from './TotalsPanel';

type Frame = Omit<ComponentProps<typeof Sheet>, 'onClose'>;

function doneBeside(figure: ReactElement, editor: EditorSession): ReactElement {
  return (
    <HStack>
      {figure}
      <Button compact title="Done" onPress={editor.closeSheet} style={{ minWidth: 96 }} />
    </HStack>
  );
}

function lineFrame(kind: 'line' | 'measure' | 'swap' | 'moveLine', line: TypedLine, editor: EditorSession): Frame {
  const subtitle = lineName(line);
  const move = (room: string | null): void => {
    editor.apply({ type: 'moveLine', id: line.id, room });
    editor.closeSheet();
  };
  switch (kind) {
    case 'line':
      return { title: 'Line details', children: <LineOptions line={line} />, footer: doneBeside(<LiveTotal small />, editor) };
    case 'measure':
      return {
        title: 'Measure',
        subtitle,
        children: <MeasureForm line={line} />,
        footer: doneBeside(<MeasuredTotal line={line} />, editor),
      };
    case 'swap':
      return { title: 'Swap product', subtitle: `In place of ${subtitle}`, tall: true, children: <SwapFinder id={line.id} /> };
    case 'moveLine':
      return { title: 'Move to a room', subtitle, children: <RoomChooser onChoose={move} /> };
  }
}

function roomFrame(kind: 'room' | 'renameRoom' | 'copyRoom', room: string | null, editor: EditorSession): Frame {
  const { copy } = editor.state;
  const subtitle = roomTitle(room);
  const finish = (edit: Edit): void => void (editor.apply(edit) && editor.show({ sheets: [] }));
  const rename = (name: string): void => finish({ type: 'renameRoom', room, name });
  const copyAs = (name: string): void => finish({ type: 'copyRoom', room, name, newIds: linesIn(copy, room).map(newId) });
  switch (kind) {
    case 'room':
      return { title: subtitle, children: <RoomOptions room={room} /> };
    case 'renameRoom':
      return { title: 'Rename room', subtitle, children: <RoomNamer action="Rename" opening={room ?? ''} onName={rename} /> };
    case 'copyRoom': {
      const opening = room === null ? '' : nextRoomName(room, copy.rooms);
      return { title: 'Copy room', subtitle, children: <RoomNamer action="Copy" opening={opening} onName={copyAs} /> };
    }
  }
}

function plainFrame(
  kind: Exclude<EditorSheet, { id: string } | { room: string | null }>['kind'],
  editor: EditorSession,
  wide: boolean,
): Frame {
  const { copy } = editor.state;
  const into = copy.rooms.length > 0 ? ` to ${roomTitle(copy.currentRoom)}` : '';
  const enter = (room: string | null): void => {
    editor.apply({ type: 'enterRoom', room });
    editor.closeSheet();
    editor.show({ openLineId: null, wanted: wide ? 'catalogue' : null });
    if (kind === 'addRoom' && !wide) editor.openSheet({ kind: 'products' });
  };
  switch (kind) {
    case 'products':
      return { title: `Add products${into}`, tall: true, children: <ProductPicker /> };
    case 'scan':
      return { title: `Scan tags${into.replace('to', 'into')}`, tall: true, children: <TagScanner /> };
    case 'customer':
      return { title: 'Customer', tall: true, children: <CustomerFinder /> };
    case 'totals':
      return { title: 'Discount and totals', children: <TotalsPanel />, footer: doneBeside(<LiveTotal small />, editor) };
    case 'menu':
      return { title: 'This quotation', children: <EditorMenu /> };
    case 'addRoom':
      return {
        title: 'Add a room',
        subtitle: 'Each has its own subtotal',
        children: <RoomNamer action="Add room" onName={enter} />,
      };
    case 'chooseRoom':
      return { title: 'Which room?', children: <RoomChooser onChoose={enter} /> };
  }
}

/** One sheet whose content changes, since iOS cannot close one modal and open another in the same moment. */
export function EditorSheets(): ReactElement | null {
  const editor = useEditor();
  const wide = useIsWide();
  const sheet = useEditorState(({ sheets }) => sheets[sheets.length - 1]);
  const line = useEditorState(({ lines }) => (sheet && 'id' in sheet ? lines.get(sheet.id) : undefined));
  useEditorState(({ copy }) => copy.currentRoom);
  if (!sheet) return null;

  const frameOf = (): Frame | undefined => {
    if ('id' in sheet) return line && lineFrame(sheet.kind, line, editor);
    return 'room' in sheet ? roomFrame(sheet.kind, sheet.room, editor) : plainFrame(sheet.kind, editor, wide);
  };
  const frame = frameOf();
  if (!frame) return null;
  const close = (): void => guardedClose({ dirty: editor.state.sheetHasTyping }, editor.closeSheet)();
  return (
    <Sheet {...frame} onClose={close}>
      <Fragment key={sheet.kind}>{frame.children}</Fragment>
    </Sheet>
  );
}
