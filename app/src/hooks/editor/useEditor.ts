import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { roomTitle } from '@/services/editor/wording';
import type { TypedLine } from '@/services/editor/workingCopy';
import type { EditorSession, EditorState } from './EditorSession';

export const EditorContext = createContext<EditorSession | null>(null);

export function useEditor(): EditorSession {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('No editor is open');
  return editor;
}

/** Redraws only when what `select` gives changes its identity. */
export function useEditorState<T>(select: (state: EditorState) => T): T {
  const editor = useEditor();
  return useSyncExternalStore(editor.subscribe, () => select(editor.state));
}

/** The same for one line. Undefined once the line is gone. */
export function useLineState<T>(id: string, select: (line: TypedLine, state: EditorState) => T): T | undefined {
  return useEditorState((state) => {
    const line = state.lines.get(id);
    return line && select(line, state);
  });
}

/** Where new lines go, or false for a quotation without rooms. */
export function useCurrentRoom(): string | false {
  return useEditorState(({ copy }) => copy.rooms.length > 0 && roomTitle(copy.currentRoom));
}

/** Calls `answer` when the editor wants the user at `name`, also if that was asked before this was drawn. */
export function useWhenWanted(name: string, answer: () => void): void {
  const editor = useEditor();
  const wanted = useEditorState((state) => state.wanted === name);
  useEffect(() => {
    if (!wanted) return;
    editor.show({ wanted: null });
    answer();
  });
}
