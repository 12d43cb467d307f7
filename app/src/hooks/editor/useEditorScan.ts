import { feelOutcome } from '@/platform/haptics';
import { showToast } from '@/services/prompts';
import { toastProblem } from '../useAction';
import { useShop } from '../useShop';
import { useTagResolver } from '../useTagResolver';
import { useEditor } from './useEditor';

function refuse(message: string): void {
  feelOutcome('refused');
  showToast(message, { tone: 'problem' });
}

/** Turns a scanned tag into a line of the current room. The camera leaves the keypad down, so that scanning can go on. */
export function useEditorScan(withKeypad: boolean): (payload: string) => void {
  const editor = useEditor();
  const resolve = useTagResolver();
  const { wastagePct } = useShop();
  const take = async (payload: string): Promise<void> => {
    const tag = await resolve(payload);
    if (tag.kind === 'refused') return refuse(tag.message);
    if (tag.kind === 'quotation') return refuse("That is a quotation's code. Scan a product's tag");
    if (tag.product.archived) return refuse(`${tag.product.name} is archived, so it cannot be added`);
    const outcome = editor.pick(tag.product, wastagePct, withKeypad);
    feelOutcome(outcome ? 'done' : 'refused');
    if (outcome === 'known') showToast(`Already in ${editor.state.copy.currentRoom ?? 'this quotation'}`);
  };
  return (payload) => void take(payload).catch(toastProblem);
}
