import { LIMITS } from './limits';

interface NumberRule {
  decimals: number;
  allowsZero: boolean;
  max: number;
  outOfRange: string;
  /** The sign that people type along with this kind of number. */
  sign?: 'currency' | 'percent';
}

/** Each kind of number is declared once, for typed fields and for the API. */
const NUMBER_RULES = {
  price: {
    decimals: 2,
    allowsZero: true,
    max: 99_999_999.99,
    outOfRange: 'must be 0 or more and under 100,000,000',
    sign: 'currency',
  },
  amount: {
    decimals: 2,
    allowsZero: true,
    max: LIMITS.total - 0.01,
    outOfRange: 'must be 0 or more and under 1,000,000,000,000',
    sign: 'currency',
  },
  percent: { decimals: 4, allowsZero: true, max: 100, outOfRange: 'must be between 0 and 100', sign: 'percent' },
  quantity: { decimals: 4, allowsZero: false, max: 1e6, outOfRange: 'must be above 0 and at most 1,000,000' },
  count: { decimals: 0, allowsZero: false, max: 10_000, outOfRange: 'must be between 1 and 10,000' },
  days: { decimals: 0, allowsZero: true, max: 3650, outOfRange: 'must be between 0 and 3,650' },
} as const satisfies Record<string, NumberRule>;

export type NumberKind = keyof typeof NUMBER_RULES;

export function ruleFor(kind: NumberKind): NumberRule {
  return NUMBER_RULES[kind];
}

export function tooPrecise(kind: NumberKind, label: string): string {
  const { decimals } = ruleFor(kind);
  return decimals === 0 ? `${label} must be a whole number` : `${label} can have at most ${decimals} decimals`;
}

export function numberProblem(value: number, kind: NumberKind, label: string): string | null {
  const rule = ruleFor(kind);
  const inRange = (rule.allowsZero ? value >= 0 : value > 0) && value <= rule.max;
  if (!inRange) return `${label} ${rule.outOfRange}`;
  return Number.isInteger(value) || Number(value.toFixed(rule.decimals)) === value ? null : tooPrecise(kind, label);
}
