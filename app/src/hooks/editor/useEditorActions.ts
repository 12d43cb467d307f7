import { invalid } from '@quotation/domain/errors';
import { sendingProblems } from '@quotation/domain/records/quotationStatus';
import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '@/constants/routes';
import { contentOfCopy, editorField } from '@/services/editor/readCopy';
import { problemOf } from '@/services/problemOf';
import { showToast } from '@/services/prompts';
import { isStored } from '@/services/quotations/isStored';
import type { DraftRequest } from '@/services/quotations/sending';
import { toastProblem, useAction } from '../useAction';
import { useIsWide } from '../useIsWide';
import { useMarkSent, type MarkSent } from '../useMarkSent';
import { useQuotationPreview, type PreviewView } from '../useQuotationPreview';
import { useShopStore } from '../useShopStore';
import { useToday } from '../useToday';
import { useEditor } from './useEditor';

interface EditorActions {
  saveDraft: () => void;
  send: () => void;
  preview: () => void;
  progress: MarkSent['progress'];
  previewView: PreviewView | null;
}

/** Shows a refusal on its fields, or as a toast when it has none. */
export function useRefusal(): (error: unknown) => void {
  const editor = useEditor();
  const wide = useIsWide();
  return (error) => {
    const marks = Object.entries(problemOf(error).fieldErrors).map(([path, message]) => [
      editorField(path, editor.state.copy),
      message,
    ]);
    if (!editor.refuse(Object.fromEntries(marks), wide)) toastProblem(error);
  };
}

export function useEditorActions(): EditorActions {
  const editor = useEditor();
  const store = useShopStore();
  const today = useToday();
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const { markSent, progress } = useMarkSent();
  const { preview, view } = useQuotationPreview();
  const { run } = useAction();
  const refuse = useRefusal();

  const request = (given?: Record<string, string>): DraftRequest => {
    const { copy } = editor.state;
    const { id, baseUpdatedAt, createdAt, duplicatedFromId } = copy;
    return { id, baseUpdatedAt, createdAt, duplicatedFromId, content: contentOfCopy(copy, given) };
  };

  const leaveFor = async (id: string): Promise<void> => {
    await editor.finish();
    const { routes } = navigation.getState();
    const beneath = routes[routes.length - 2];
    if (beneath?.name === 'Quotation' && beneath.params && 'id' in beneath.params && beneath.params.id === id)
      navigation.goBack();
    else navigation.replace('Quotation', { id });
  };

  const saveDraft = async (): Promise<void> => {
    const { id, content, baseUpdatedAt, createdAt, duplicatedFromId } = request();
    const isNew = !(await isStored(store, { id, baseUpdatedAt }));
    if (isNew && !content.customerId && content.lines.length === 0)
      throw invalid('lines', 'Add a line or a customer before saving');
    const saved = isNew
      ? await store.create('quotations', { ...content, id, createdAt, duplicatedFromId })
      : await store.update('quotations', id, { ...content, baseUpdatedAt });
    await leaveFor(saved.id);
    showToast('Draft saved');
  };

  const send = async (): Promise<void> => {
    const { copy } = editor.state;
    const draft = request(sendingProblems({ ...copy, validUntil: copy.validUntil ?? today }, today));
    const sent = await editor.whileSending(() => markSent(draft));
    await leaveFor(sent.id);
  };

  return {
    saveDraft: () => void run(saveDraft, refuse),
    send: () => void run(send, refuse),
    preview: () => void run(() => preview(request()), refuse),
    progress,
    previewView: view,
  };
}
