export const UNITS = ['box', 'sqft', 'sqm', 'piece'] as const;
export type Unit = (typeof UNITS)[number];

const NAMES: Record<Unit, readonly [one: string, many: string]> = {
  box: ['box', 'boxes'],
  sqft: ['sq ft', 'sq ft'],
  sqm: ['sq m', 'sq m'],
  piece: ['piece', 'pieces'],
};

export function unitName(unit: Unit, count: number = 1): string {
  return NAMES[unit][count === 1 ? 0 : 1];
}
