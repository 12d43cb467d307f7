import type { FieldErrors } from '@quotation/domain/errors';
import { readLine } from '@/services/editor/readLine';
import type { TypedLine, WorkingCopy } from '@/services/editor/workingCopy';

export type EditorSheet =
  | { kind: 'products' | 'scan' | 'customer' | 'totals' | 'menu' | 'addRoom' | 'chooseRoom' }
  | { kind: 'line' | 'measure' | 'swap' | 'moveLine'; id: string }
  | { kind: 'room' | 'renameRoom' | 'copyRoom'; room: string | null };

/** What the editor shows of its copy. None of this is stored. */
export interface EditorView {
  /** The one line whose fields are out. */
  openLineId: string | null;
  /** The last is on show. */
  sheets: readonly EditorSheet[];
  /** Closing the sheet would lose something that is not part of the copy. */
  sheetHasTyping: boolean;
  /** The field that the user should be brought to. */
  wanted: string | null;
  /** Why the last save was refused, by field. */
  refusal: FieldErrors;
}

export interface RoomOutline {
  room: string | null;
  ids: string[];
}

/** Gives `known` back when nothing has moved. */
export function outlineOf(copy: WorkingCopy, known: readonly RoomOutline[] = []): readonly RoomOutline[] {
  const outline = [null, ...copy.rooms]
    .map((room) => ({ room, ids: copy.lines.filter((line) => line.room === room).map((line) => line.id) }))
    .filter(({ room, ids }) => room !== null || ids.length > 0);
  const same = ({ room, ids }: RoomOutline, old: RoomOutline | undefined): boolean =>
    room === old?.room && ids.length === old.ids.length && ids.every((id, index) => id === old.ids[index]);
  return outline.length === known.length && outline.every((group, index) => same(group, known[index])) ? known : outline;
}

/** A refusal stands until what it is about changes. */
export function standingRefusal(refusal: FieldErrors, before: WorkingCopy, after: WorkingCopy): FieldErrors {
  const subject = (copy: WorkingCopy, field: string): unknown => {
    if (field.includes('.')) return copy.lines.find((line) => field.startsWith(line.id));
    return field === 'discount' ? copy : copy[field as keyof WorkingCopy];
  };
  const standing = Object.entries(refusal).filter(([field]) => subject(before, field) === subject(after, field));
  return standing.length === Object.keys(refusal).length ? refusal : Object.fromEntries(standing);
}

/** A line's marked fields, with their messages. A wrong value is marked at once, and a blank one only after a refused save. */
export function faultsOf({ copy, refusal }: { copy: WorkingCopy; refusal: FieldErrors }, line: TypedLine): [string, string][] {
  const refused = Object.entries(refusal).filter(([name]) => name.startsWith(line.id));
  return [
    ...Object.entries(readLine(line, copy.taxPct).wrong),
    ...refused.map(([name, message]): [string, string] => [name.slice(line.id.length + 1), message]),
  ];
}

/** The fields that open in the row. The others are in the line's sheet. */
export function isQuickField(line: TypedLine, field: string): boolean {
  return ['nameSnapshot', 'amount', 'lineDiscountPct', line.entry === 'qty' ? 'unitPrice' : 'wastagePct'].includes(field);
}

/** A typed scan would otherwise add a line unseen, behind the sheet. */
export function takesScans({ sheets }: EditorView): boolean {
  return sheets.every(({ kind }) => kind === 'products' || kind === 'scan');
}

/** While one of these is open, the open line's fields are in it rather than in the list. */
export function isAdding({ sheets }: EditorView): boolean {
  return sheets.some(({ kind }) => kind === 'products' || kind === 'scan');
}
