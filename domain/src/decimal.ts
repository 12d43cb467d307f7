import Big from 'big.js';

type Division = (numerator: Big.BigSource, denominator: Big.BigSource) => Big;

/** Divides straight to the wanted precision, so that no result is rounded twice. */
function division(decimals: number, mode: Big.RoundingMode): Division {
  const Precise = Big();
  Precise.DP = decimals;
  Precise.RM = mode;
  return (numerator, denominator) => new Precise(numerator).div(denominator);
}

export const divideToMoney: Division = division(2, Big.roundHalfUp);
export const divideToQuantity: Division = division(4, Big.roundHalfUp);
export const divideUpToWhole: Division = division(0, Big.roundUp);

export const ZERO: Big = new Big(0);
export const ONE: Big = new Big(1);
export const HUNDREDTH: Big = new Big('0.01');
const HUNDRED: Big = new Big(100);

const REMEMBERED_FACTORS = 100;
/** A shop uses the same few percentages on every line. */
const factors = new Map<number, Big>();

export function roundMoney(value: Big): Big {
  return value.round(2, Big.roundHalfUp);
}

export function roundQuantity(value: Big): Big {
  return value.round(4, Big.roundHalfUp);
}

export function roundWhole(value: Big): Big {
  return value.round(0, Big.roundHalfUp);
}

/** 1 + pct/100, exactly. A negative percentage gives the factor of a discount. */
export function percentFactor(pct: number): Big {
  if (factors.size > REMEMBERED_FACTORS) factors.clear();
  const factor = factors.get(pct) ?? HUNDREDTH.times(pct).plus(ONE);
  factors.set(pct, factor);
  return factor;
}

/** For JSON and display. Never gives -0. */
export function plain(value: Big): number {
  return value.toNumber() + 0;
}

export function sumMoney(amounts: readonly number[]): number {
  return plain(amounts.reduce<Big>((sum, amount) => sum.plus(amount), ZERO));
}

/** Hundredths of the currency, for integer columns and sums. */
export function toMinorUnits(amount: Big.BigSource): number {
  return plain(HUNDRED.times(amount));
}

export function fromMinorUnits(minor: number | string): number {
  return plain(HUNDREDTH.times(minor));
}
