import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { NumberField, SearchField, TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useWhenWanted } from '@/hooks/editor/useEditor';

const FIELDS = { number: NumberField, text: TextField, search: SearchField };

export interface EditorInputProps extends TextFieldProps {
  /** What the editor asks for when it wants the focus here. */
  name: string;
  kind?: keyof typeof FIELDS;
  value: string;
  onChangeText: (text: string) => void;
}

/** A field that the editor can bring the user to. A number or a search is selected on arrival, so that typing replaces it. */
export function EditorInput({ name, kind = 'number', ...props }: EditorInputProps): ReactElement {
  const input = useRef<TextInput>(null);
  useWhenWanted(name, () => input.current?.focus());
  const Input = FIELDS[kind];
  return <Input ref={input} blurOnSubmit={false} selectTextOnFocus={kind !== 'text'} {...props} />;
}
