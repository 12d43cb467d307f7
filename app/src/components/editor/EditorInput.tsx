import { useRef, type ReactElement } from 'react';
import { Platform, type TextInput } from 'react-native';
import { NumberField, SearchField, TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useWhenWanted } from '@/hooks/editor/useEditor';

const FIELDS = { number: NumberField, text: TextField, search: SearchField };
const IS_WEB = Platform.OS === 'web';

export interface EditorInputProps extends TextFieldProps {
  /** What the editor asks for when it wants the focus here. */
  name: string;
  kind?: keyof typeof FIELDS;
  value: string;
  onChangeText: (text: string) => void;
}

/** A field that the editor can bring the user to. A number or a search is selected on arrival, so that typing replaces it. */
export function EditorInput({ name, kind = 'number', onFocus, ...props }: EditorInputProps): ReactElement {
  const input = useRef<TextInput & { select?: () => void }>(null);
  useWhenWanted(name, () => input.current?.focus());
  const Input = FIELDS[kind];
  const selects = kind !== 'text';
  return (
    <Input
      ref={input}
      blurOnSubmit={false}
      // react-native-web selects a moment late, which would swallow a quick typist's first digit.
      selectTextOnFocus={selects && !IS_WEB}
      onFocus={(event) => {
        if (selects) input.current?.select?.();
        onFocus?.(event);
      }}
      {...props}
    />
  );
}
