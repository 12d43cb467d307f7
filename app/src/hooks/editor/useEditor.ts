import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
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
