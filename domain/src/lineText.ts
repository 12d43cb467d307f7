import { boxesSold, coverOf, type AreaTerms, type Quantity } from './area';
import { showNumber, showQuantity } from './money';

/** `330 sq ft + 8% → 23 boxes, 356.5 sq ft`, with the boxes really sold. Null for a line with no area. */
export function showWorking(line: AreaTerms & Quantity): string | null {
  const cover = coverOf(line);
  if (!cover) return null;
  const area = showQuantity(line.areaSqm ?? line.areaSqft ?? 0, cover.areaUnit);
  const wastage = line.wastagePct ? ` + ${showNumber(line.wastagePct)}%` : '';
  const boxes = boxesSold(line);
  const billed = line.unit === 'box' ? showQuantity(cover.covered, cover.areaUnit) : showQuantity(line.qty, line.unit);
  return `${area}${wastage} → ${boxes === null ? '' : `${showQuantity(boxes, 'box')}, `}${billed}`;
}

/** `TL-001 · Kajal · 600x1200 · Gloss`, for a product or a line. */
export function showSpecs(item: Partial<Record<'sku' | 'brand' | 'size' | 'finish', string | null>>): string {
  return [item.sku, item.brand, item.size, item.finish].filter(Boolean).join(' · ');
}
