import type { ReactElement } from 'react';
import { EditorPage } from '@/components/editor/EditorPage';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import type { ScreenProps } from '@/constants/routes';
import { EditorContext } from '@/hooks/editor/useEditor';
import { useEditorSession } from '@/hooks/editor/useEditorSession';

export function EditorScreen(props: ScreenProps<'Editor'>): ReactElement {
  const { editor, failure } = useEditorSession(props);
  if (!editor) {
    return (
      <Page title="Quotation">
        <Notice message={failure} />
      </Page>
    );
  }
  return (
    <EditorContext value={editor}>
      <EditorPage key={props.route.params.id} />
    </EditorContext>
  );
}
