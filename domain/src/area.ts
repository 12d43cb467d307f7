import Big from 'big.js';
import { divideToMoney, divideToQuantity, divideUpToWhole, percentFactor, plain, roundQuantity } from './decimal';
import type { Unit } from './units';

const SQFT_PER_SQM: Big = new Big('10.7639');
/** The editor offers to drop a last box that is used less than this. */
const BARELY_USED = 0.05;

export interface Packing {
  unit: Unit;
  coverageSqftPerBox?: number | null;
  piecesPerBox?: number | null;
}

export interface AreaTerms extends Packing {
  qty?: number;
  areaSqft?: number;
  areaSqm?: number;
  wastagePct?: number;
  qtyOverride?: number;
}

export interface Quantity {
  /** In the unit of the price. */
  qty: number;
  /** The whole boxes that the area needs, whatever is sold. */
  boxes?: number;
}

/** Why an area cannot be turned into a quantity of this product, or null if it can. */
export function areaObstacle({ unit, coverageSqftPerBox, piecesPerBox }: Packing): string | null {
  if (unit === 'sqft' || unit === 'sqm') return null;
  if (!coverageSqftPerBox) return "An area needs the product's coverage per box, which is not set";
  return unit === 'piece' && !piecesPerBox ? "An area needs the product's pieces per box, which is not set" : null;
}

export function hasArea(line: AreaTerms): boolean {
  return line.areaSqm !== undefined || line.areaSqft !== undefined;
}

export function areaInSqft(line: AreaTerms): Big {
  return line.areaSqm === undefined ? new Big(line.areaSqft ?? 0) : SQFT_PER_SQM.times(line.areaSqm);
}

function neededSqft(line: AreaTerms): Big {
  return areaInSqft(line).times(percentFactor(line.wastagePct ?? 0));
}

function sqftInUnit(sqft: Big, unit: Unit): Big {
  return unit === 'sqm' ? divideToQuantity(sqft, SQFT_PER_SQM) : roundQuantity(sqft);
}

/** A number of whole boxes in the unit of the price. */
function quantityOfBoxes(packing: Packing, boxes: number): number {
  if (packing.unit === 'box') return boxes;
  if (packing.unit === 'piece') return boxes * (packing.piecesPerBox ?? 0);
  return plain(sqftInUnit(new Big(boxes).times(packing.coverageSqftPerBox ?? 0), packing.unit));
}

/** Expects a line with a quantity, or with an area and no `areaObstacle`. */
export function quantityOf(line: AreaTerms): Quantity {
  if (!hasArea(line)) return { qty: line.qty ?? 0 };
  const need = neededSqft(line);
  if (!line.coverageSqftPerBox) return { qty: line.qtyOverride ?? plain(sqftInUnit(need, line.unit)) };
  const boxes = plain(divideUpToWhole(need, line.coverageSqftPerBox));
  return { qty: line.qtyOverride ?? quantityOfBoxes(line, boxes), boxes };
}

/** The boxes that leave the shop, to 2 decimals. Null for goods that do not come in boxes. */
export function boxesSold(line: AreaTerms & Quantity): number | null {
  if (line.boxes !== undefined && line.qtyOverride === undefined) return line.boxes;
  if (line.unit === 'box') return line.qty;
  const perBox = line.unit === 'piece' ? line.piecesPerBox : line.coverageSqftPerBox;
  if (!perBox) return null;
  return plain(divideToMoney(line.unit === 'sqm' ? SQFT_PER_SQM.times(line.qty) : line.qty, perBox));
}

function coveredSqft(line: AreaTerms & Quantity): Big {
  const coverage = line.coverageSqftPerBox ?? 0;
  const boxes = boxesSold(line);
  if (boxes !== null && quantityOfBoxes(line, boxes) === line.qty) return new Big(coverage).times(boxes);
  if (line.unit === 'piece') return divideToQuantity(new Big(coverage).times(line.qty), line.piecesPerBox ?? 1);
  return line.unit === 'sqm' ? SQFT_PER_SQM.times(line.qty) : new Big(line.qty);
}

/** What is sold against what is needed, to 2 decimals, in the unit that the area was typed in. */
export interface Cover {
  areaUnit: 'sqft' | 'sqm';
  covered: number;
  /** Beyond the area and its wastage. Negative when short. */
  spare: number;
  /** The `qtyOverride` that drops a barely used last box, when there is one. */
  qtyWithoutLastBox: number | null;
}

export function coverOf(line: AreaTerms & Quantity): Cover | null {
  if (!hasArea(line)) return null;
  const areaUnit = line.areaSqm === undefined ? 'sqft' : 'sqm';
  const shown = (sqft: Big): number => plain(divideToMoney(sqft, areaUnit === 'sqm' ? SQFT_PER_SQM : 1));
  const need = neededSqft(line);
  const covered = coveredSqft(line);
  const fewer = (line.boxes ?? 0) - 1;
  const droppable =
    fewer > 0 && line.qtyOverride === undefined && need.lt(new Big(fewer).plus(BARELY_USED).times(line.coverageSqftPerBox ?? 0));
  return {
    areaUnit,
    covered: shown(covered),
    spare: shown(covered.minus(need)),
    qtyWithoutLastBox: droppable ? quantityOfBoxes(line, fewer) : null,
  };
}
