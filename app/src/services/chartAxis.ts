import { showNumber } from '@quotation/domain/money';

const INDIAN = [
  [1e7, 'Cr'],
  [1e5, 'L'],
  [1e3, 'k'],
] as const;
const WESTERN = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;
const ROUND_STEPS = [1, 2, 2.5, 5, 10];

function shortFigure(value: number, currency: string): string {
  const [size, mark] = (currency === 'INR' ? INDIAN : WESTERN).find(([least]) => value >= least) ?? [1, ''];
  return showNumber(value / size) + mark;
}

/** A value axis from 0 to a round figure that is at least `highest`, with a label for 0 and each of its `sections`. */
export function valueAxis(highest: number, sections: number, currency: string): { top: number; labels: string[] } {
  const least = Math.max(highest / sections, 1);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = magnitude * (ROUND_STEPS.find((round) => round * magnitude >= least) ?? 10);
  return {
    top: step * sections,
    labels: Array.from({ length: sections + 1 }, (_, index) => shortFigure(index * step, currency)),
  };
}
