import type { FieldErrors } from '@quotation/domain/errors';
import type { Product } from '@quotation/domain/records/product';
import { isMeasured } from '@/services/editor/readParts';
import { showToastAfterSheet } from '@/services/editor/showToastAfterSheet';
import type { WorkingCopies } from '@/services/editor/WorkingCopies';
import type { TypedLine, WorkingCopy } from '@/services/editor/workingCopy';
import { newId } from '@/services/newId';
import { problemOf } from '@/services/problemOf';
import { showToast } from '@/services/prompts';
import { isQuickField, outlineOf, standingRefusal, type EditorSheet, type EditorView, type RoomOutline } from './editorView';
import { dropsMeasurements, type LineChanges } from './lineEdits';
import { editedCopy, lineOfProduct, type Edit } from './reducer';

export interface EditorState extends EditorView {
  copy: WorkingCopy;
  lines: ReadonlyMap<string, TypedLine>;
  /** Keeps its identity until a line or a room comes, goes or moves. */
  outline: readonly RoomOutline[];
}

/** One open editor. Components select from its state, so that each redraws only for what it shows. */
export class EditorSession {
  state: EditorState;
  /** Its copy was saved, sent or discarded here. */
  finished = false;
  /** Mark sent is under way here, so a change of status is no news. */
  sending = false;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly copies: WorkingCopies,
    copy: WorkingCopy,
  ) {
    const view: EditorView = { openLineId: null, sheets: [], sheetHasTyping: false, wanted: null, refusal: {} };
    this.state = { ...view, copy, lines: new Map(copy.lines.map((line) => [line.id, line])), outline: outlineOf(copy) };
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Takes in a change to the copy, made here or in another tab. */
  readonly catchUp = (): void => {
    const before = this.state;
    const copy = this.copies.get(before.copy.id);
    if (!copy || copy === before.copy) return;
    const lines = new Map(copy.lines.map((line) => [line.id, line]));
    const outline = outlineOf(copy, before.outline);
    this.state = { ...before, copy, lines, outline, refusal: standingRefusal(before.refusal, before.copy, copy) };
    const sheets = before.sheets.filter((sheet) => !('id' in sheet) || lines.has(sheet.id));
    this.show(sheets.length < before.sheets.length ? { sheets } : {});
  };

  show(changes: Partial<EditorView>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  /** False when it was refused, which the user is told. */
  apply(edit: Edit): boolean {
    // An Undo can outlive its editor, so the copy is taken as it now stands.
    const copy = this.copies.get(this.state.copy.id);
    // What is being sent is already on its way into the PDF.
    if (!copy || this.sending) return false;
    try {
      this.copies.put(editedCopy(copy, edit));
    } catch (error) {
      showToast(problemOf(error).message, { tone: 'problem' });
      return false;
    }
    this.catchUp();
    return true;
  }

  /** Undo brings back the lines named, and the room if the edit removed one. */
  applyWithUndo(edit: Edit, ids: readonly string[], message: string): void {
    const undo: Edit = { type: 'restore', from: this.state.copy, ids, room: edit.type === 'removeRoom' ? edit.room : null };
    this.apply(edit);
    showToastAfterSheet(message, { action: { label: 'Undo', onPress: () => this.apply(undo) } });
  }

  changeLine(id: string, changes: LineChanges): void {
    const line = this.state.lines.get(id);
    const edit = { type: 'changeLine', id, changes } as const;
    if (line && dropsMeasurements(line, changes)) this.applyWithUndo(edit, [id], 'Measurements cleared');
    else this.apply(edit);
  }

  removeLine(id: string): void {
    const name = this.state.lines.get(id)?.nameSnapshot.slice(0, 40);
    this.applyWithUndo({ type: 'removeLine', id }, [id], `Removed ${name || 'the line'}`);
  }

  /** Opens the product's line in the current room, adding it if there is none. Null when it was refused. */
  pick(product: Product, wastagePct: number, withKeypad: boolean): 'added' | 'known' | null {
    const known = lineOfProduct(this.state.copy, product.id);
    const id = known?.id ?? newId();
    if (!known && !this.apply({ type: 'addProduct', id, product, wastagePct })) return null;
    this.show({ openLineId: id, wanted: withKeypad ? `${id}.amount` : null });
    return known ? 'known' : 'added';
  }

  addCustom(name: string): void {
    const id = newId();
    if (this.apply({ type: 'addCustom', id, name }))
      this.show({ openLineId: id, wanted: `${id}.${name ? 'unitPrice' : 'nameSnapshot'}` });
  }

  openSheet(sheet: EditorSheet): void {
    this.show({ sheets: [...this.state.sheets, sheet] });
  }

  /** Returns to the sheet that this one was opened from, if any. */
  readonly closeSheet = (): void => this.show({ sheets: this.state.sheets.slice(0, -1) });

  /** Marks the fields, and brings the user to the first. False when the editor shows no such field. */
  refuse(refusal: FieldErrors, totalsInView: boolean): boolean {
    const [wanted = ''] = Object.keys(refusal);
    const [id = '', field = ''] = wanted.split('.');
    const line = this.state.lines.get(id);
    if (line) {
      const sheets: EditorSheet[] = isQuickField(line, field) ? [] : [{ kind: 'line', id }];
      const measured = field === 'amount' && isMeasured(line.measurements);
      if (measured) sheets.push({ kind: 'measure', id });
      this.show({ refusal, sheets, openLineId: id, wanted: measured ? null : wanted });
      return typeof line[field as keyof TypedLine] === 'string';
    }
    this.show({ refusal, wanted, sheets: wanted === 'discount' && !totalsInView ? [{ kind: 'totals' }] : [] });
    return ['customerId', 'lines', 'discount', 'notes', 'validUntil'].includes(wanted);
  }

  async whileSending<T>(work: () => Promise<T>): Promise<T> {
    this.sending = true;
    return work().catch((error: unknown) => {
      this.sending = false;
      throw error;
    });
  }

  async finish(): Promise<void> {
    this.finished = true;
    await this.copies.drop(this.state.copy.id);
  }
}
