import type { ReactElement } from 'react';
import { faultsOf } from '@/hooks/editor/editorView';
import { dropsMeasurements, type LineChanges } from '@/hooks/editor/lineEdits';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import type { LineField, TypedLine } from '@/services/editor/workingCopy';
import { EditorInput, type EditorInputProps } from './EditorInput';

export function useLineChange(line: TypedLine): (changes: LineChanges) => void {
  const editor = useEditor();
  return (changes) => {
    const edit = { type: 'changeLine', id: line.id, changes } as const;
    if (dropsMeasurements(line, changes)) editor.applyWithUndo(edit, [line.id], 'Measurements cleared');
    else editor.apply(edit);
  };
}

interface LineInputProps extends Omit<EditorInputProps, 'name' | 'value' | 'onChangeText'> {
  line: TypedLine;
  field: LineField;
}

export function LineInput({ line, field, ...props }: LineInputProps): ReactElement {
  const name = `${line.id}.${field}`;
  const change = useLineChange(line);
  const error = useEditorState((state) => faultsOf(state, line).find(([marked]) => marked === field)?.[1]);
  return (
    <EditorInput {...props} name={name} value={line[field]} error={error} onChangeText={(text) => change({ [field]: text })} />
  );
}
