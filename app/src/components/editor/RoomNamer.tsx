import { LIMITS } from '@quotation/domain/limits';
import { suggestedRooms, tidyRoomName } from '@quotation/domain/roomNames';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/theme';
import { useEditorState } from '@/hooks/editor/useEditor';
import { useIsWide } from '@/hooks/useIsWide';
import { roomTitle } from '@/services/editor/wording';
import { EditorInput } from './EditorInput';

interface RoomNamerProps {
  /** What the button does with the typed name. */
  action: string;
  opening?: string;
  onName: (name: string) => void;
}

/** A usual name in one tap, or any name typed. */
export function RoomNamer({ action, opening = '', onName }: RoomNamerProps): ReactElement {
  const rooms = useEditorState(({ copy }) => copy.rooms);
  const wide = useIsWide();
  const [typed, setTyped] = useState(opening);
  const [error, setError] = useState<string>();
  const submit = (): void => {
    const name = tidyRoomName(typed.replaceAll('\0', ''));
    if (name === '') setError("Type the room's name");
    else if (name.length > LIMITS.name) setError(`A name can have at most ${LIMITS.name} characters`);
    else onName(name);
  };
  const type = (text: string): void => {
    setTyped(text);
    setError(undefined);
  };
  return (
    <VStack>
      <HStack wrap>
        {suggestedRooms(rooms).map((name) => (
          <Button key={name} compact kind="tint" title={name} onPress={() => onName(name)} />
        ))}
      </HStack>
      <EditorInput
        name="roomName"
        kind="text"
        label="Room name"
        autoFocus={wide}
        autoCapitalize="sentences"
        enterKeyHint="done"
        value={typed}
        error={error}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      <Button title={action} onPress={submit} />
    </VStack>
  );
}

/** One of the quotation's rooms, none, or a new one. */
export function RoomChooser({ onChoose }: { onChoose: (room: string | null) => void }): ReactElement {
  const rooms = useEditorState(({ copy }) => copy.rooms);
  return (
    <VStack gap={space.sm}>
      {rooms.length > 0 && (
        <>
          <HStack wrap>
            {[...rooms, null].map((room) => (
              <Button key={room ?? ''} compact kind="outline" title={roomTitle(room)} onPress={() => onChoose(room)} />
            ))}
          </HStack>
          <Txt variant="caps" style={{ marginTop: space.sm }}>
            Or a new room
          </Txt>
        </>
      )}
      <RoomNamer action="Add room" onName={onChoose} />
    </VStack>
  );
}
