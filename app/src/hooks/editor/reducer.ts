import { invalid } from '@quotation/domain/errors';
import { LIMITS } from '@quotation/domain/limits';
import type { Product } from '@quotation/domain/records/product';
import { sameRoom } from '@quotation/domain/roomNames';
import { inRoomOrder } from '@/services/editor/openings';
import { customLine, productLine, withCataloguePrice, withProduct } from '@/services/editor/typedLine';
import type { TypedLine, TypedMeasurements, WorkingCopy } from '@/services/editor/workingCopy';
import { changedLine, measuredLine, type LineChanges } from './lineEdits';

type CopyChanges = Partial<
  Pick<WorkingCopy, 'customerId' | 'taxPct' | 'discountKind' | 'discount' | 'roundTotal' | 'notes' | 'validUntil' | 'oldPrices'>
>;

/** A room of null stands for the lines that are in none. New ids come with the edit, which keeps the reducer pure. */
export type Edit =
  | { type: 'set'; changes: CopyChanges }
  | { type: 'addProduct'; id: string; product: Product; wastagePct: number }
  | { type: 'addCustom'; id: string; name: string }
  | { type: 'changeLine'; id: string; changes: LineChanges }
  | { type: 'measure'; id: string; measurements: TypedMeasurements }
  | { type: 'swapProduct'; id: string; product: Product }
  | { type: 'copyLine'; id: string; newId: string }
  | { type: 'shiftLine'; id: string; by: -1 | 1 }
  | { type: 'moveLine'; id: string; room: string | null }
  | { type: 'removeLine'; id: string }
  | { type: 'restore'; from: WorkingCopy; ids: readonly string[]; room?: string | null }
  | { type: 'updatePrices'; products: readonly Product[] }
  | { type: 'enterRoom'; room: string | null }
  | { type: 'renameRoom'; room: string | null; name: string }
  | { type: 'copyRoom'; room: string | null; name: string; newIds: readonly string[] }
  | { type: 'shiftRoom'; room: string; by: -1 | 1 }
  | { type: 'discountRoom'; room: string | null; discount: string }
  | { type: 'removeRoom'; room: string | null };

export function linesIn(copy: WorkingCopy, room: string | null): TypedLine[] {
  return copy.lines.filter((line) => line.room === room);
}

/** Picking or scanning a product again opens this line, rather than adding it twice. */
export function lineOfProduct(copy: WorkingCopy, productId: string): TypedLine | undefined {
  return copy.lines.find((line) => line.productId === productId && line.room === copy.currentRoom);
}

function arranged(copy: WorkingCopy, lines: readonly TypedLine[], rooms: string[] = copy.rooms): WorkingCopy {
  if (lines.length > LIMITS.lines) throw invalid('lines', `A quotation can have at most ${LIMITS.lines} lines`);
  return { ...copy, rooms, lines: inRoomOrder(lines, rooms) };
}

function withLines(copy: WorkingCopy, change: (line: TypedLine) => TypedLine): WorkingCopy {
  const lines = copy.lines.map(change);
  return lines.every((line, index) => line === copy.lines[index]) ? copy : { ...copy, lines };
}

function withLine(copy: WorkingCopy, id: string, change: (line: TypedLine) => TypedLine): WorkingCopy {
  return withLines(copy, (line) => (line.id === id ? change(line) : line));
}

/** The room of that name, whatever its letter case, and the rooms once it is among them. */
function findOrAdd(rooms: string[], name: string | null): [room: string | null, rooms: string[]] {
  const known = name === null ? null : rooms.find((room) => sameRoom(room, name));
  return known === undefined && name !== null ? [name, [...rooms, name]] : [known ?? null, rooms];
}

function inserted<T>(items: readonly T[], at: number, item: T): T[] {
  return [...items.slice(0, at), item, ...items.slice(at)];
}

function shifted<T>(items: T[], from: number, by: number): T[] {
  const item = items[from];
  if (item === undefined || items[from + by] === undefined) return items;
  const others = items.filter((other) => other !== item);
  return inserted(others, from + by, item);
}

/** Puts lines, and any room that they need, back where they were in `from`. Other edits made since then stay. */
function restored(copy: WorkingCopy, from: WorkingCopy, ids: readonly string[], emptyRoom?: string | null): WorkingCopy {
  let lines = copy.lines.filter((line) => !ids.includes(line.id));
  let { rooms } = copy;
  const bringBack = (name: string | null): string | null => {
    const [room, all] = findOrAdd(rooms, name);
    if (room !== null && all !== rooms) rooms = inserted(rooms, from.rooms.indexOf(room), room);
    return room;
  };
  bringBack(emptyRoom ?? null);
  from.lines.forEach((line, index) => {
    if (!ids.includes(line.id)) return;
    const earlier = new Set(from.lines.slice(0, index).map((other) => other.id));
    const at = lines.map((other) => other.room === line.room && earlier.has(other.id)).lastIndexOf(true) + 1;
    lines = inserted(lines, at, { ...line, room: bringBack(line.room) });
  });
  return arranged(copy, lines, rooms);
}

/** Taking the name of another room joins the two. */
function renamed(copy: WorkingCopy, from: string | null, name: string): WorkingCopy {
  const others = copy.rooms.filter((room) => room !== from);
  const [room, all] = findOrAdd(others, name);
  const rooms = all === others ? others : inserted(others, from === null ? 0 : copy.rooms.indexOf(from), name);
  const lines = copy.lines.map((line) => (line.room === from ? { ...line, room } : line));
  return { ...arranged(copy, lines, rooms), currentRoom: copy.currentRoom === from ? room : copy.currentRoom };
}

function applied(copy: WorkingCopy, edit: Edit): WorkingCopy {
  const { lines } = copy;
  const index = 'id' in edit ? lines.findIndex((line) => line.id === edit.id) : -1;
  const line = lines[index];
  switch (edit.type) {
    case 'set':
      return { ...copy, ...edit.changes };
    case 'addProduct': {
      const areaUnit = lines.filter((other) => other.entry !== 'qty').pop()?.entry ?? 'sqft';
      return arranged(copy, [
        ...lines,
        { ...productLine(edit.product, edit.id, edit.wastagePct, areaUnit), room: copy.currentRoom },
      ]);
    }
    case 'addCustom':
      return arranged(copy, [...lines, { ...customLine(edit.name, edit.id), room: copy.currentRoom }]);
    case 'changeLine':
      return withLine(copy, edit.id, (old) => changedLine(old, edit.changes));
    case 'measure':
      return withLine(copy, edit.id, (old) => measuredLine(old, edit.measurements));
    case 'swapProduct':
      return withLine(copy, edit.id, (old) => withProduct(old, edit.product));
    case 'copyLine':
      return line ? arranged(copy, inserted(lines, index + 1, { ...line, id: edit.newId })) : copy;
    case 'shiftLine':
      return line && lines[index + edit.by]?.room === line.room ? { ...copy, lines: shifted(lines, index, edit.by) } : copy;
    case 'moveLine': {
      const [room, rooms] = findOrAdd(copy.rooms, edit.room);
      return line && line.room !== room
        ? arranged(copy, [...lines.filter((other) => other !== line), { ...line, room }], rooms)
        : copy;
    }
    case 'removeLine':
      return line ? { ...copy, lines: lines.filter((other) => other !== line) } : copy;
    case 'restore':
      return restored(copy, edit.from, edit.ids, edit.room);
    case 'updatePrices': {
      const products = new Map<string | null, Product>(edit.products.map((product) => [product.id, product]));
      const repriced = (old: TypedLine, product = products.get(old.productId)): TypedLine =>
        product ? withCataloguePrice(old, product) : old;
      return { ...withLines(copy, (old) => repriced(old)), oldPrices: false };
    }
    case 'enterRoom': {
      const [currentRoom, rooms] = findOrAdd(copy.rooms, edit.room);
      return { ...copy, rooms, currentRoom };
    }
    case 'renameRoom':
      return renamed(copy, edit.room, edit.name);
    case 'copyRoom': {
      const [room, rooms] = findOrAdd(copy.rooms, edit.name);
      const copies = linesIn(copy, edit.room).map((old, nth) => ({ ...old, room, id: edit.newIds[nth]! }));
      return { ...arranged(copy, [...lines, ...copies], rooms), currentRoom: room };
    }
    case 'shiftRoom':
      return arranged(copy, lines, shifted(copy.rooms, copy.rooms.indexOf(edit.room), edit.by));
    case 'discountRoom':
      return withLines(copy, (old) => (old.room === edit.room ? changedLine(old, { lineDiscountPct: edit.discount }) : old));
    case 'removeRoom': {
      const rooms = copy.rooms.filter((room) => room !== edit.room);
      const currentRoom = copy.currentRoom === edit.room ? (rooms[rooms.length - 1] ?? null) : copy.currentRoom;
      return { ...copy, rooms, currentRoom, lines: lines.filter((other) => other.room !== edit.room) };
    }
  }
}

/** Lines that an edit leaves alone stay the same objects. Throws a RuleError past the limit of lines. */
export function editedCopy(copy: WorkingCopy, edit: Edit): WorkingCopy {
  const next = applied(copy, edit);
  const onlyLooked = edit.type === 'enterRoom' && next.rooms === copy.rooms;
  return next === copy || next.touched || onlyLooked ? next : { ...next, touched: true };
}
