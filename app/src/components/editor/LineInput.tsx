import type { ReactElement } from 'react';
import { faultsOf } from '@/hooks/editor/editorView';
import { useEditor, useLineState } from '@/hooks/editor/useEditor';
import type { LineField } from '@/services/editor/workingCopy';
import { EditorInput, type EditorInputProps } from './EditorInput';

interface LineInputProps extends Omit<EditorInputProps, 'name' | 'value' | 'onChangeText'> {
  lineId: string;
  field: LineField;
}

export function LineInput({ lineId, field, ...props }: LineInputProps): ReactElement {
  const editor = useEditor();
  const value = useLineState(lineId, (line) => line[field]);
  const error = useLineState(lineId, (line, state) => faultsOf(state, line).find(([marked]) => marked === field)?.[1]);
  return (
    <EditorInput
      {...props}
      name={`${lineId}.${field}`}
      value={value ?? ''}
      error={error}
      onChangeText={(text) => editor.changeLine(lineId, { [field]: text })}
    />
  );
}
