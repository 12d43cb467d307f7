import { sumMoney } from './decimal';

export interface RoomGroup<L> {
  /** Null for the lines that are in no room. */
  room: string | null;
  lines: L[];
}

/** Rooms in the order of their first line. */
export function groupByRoom<L extends { room?: string }>(lines: readonly L[]): RoomGroup<L>[] {
  const groups = new Map<string | null, RoomGroup<L>>();
  for (const line of lines) {
    const room = line.room ?? null;
    const group = groups.get(room) ?? { room, lines: [] };
    group.lines.push(line);
    groups.set(room, group);
  }
  return [...groups.values()];
}

export function roomSubtotal(lines: readonly { lineTotal: number }[]): number {
  return sumMoney(lines.map((line) => line.lineTotal));
}
