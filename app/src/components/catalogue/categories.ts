import type { Category } from '@quotation/domain/records/product';

export const CATEGORY_NAMES: Record<Category, { one: string; many: string }> = {
  tile: { one: 'Tile', many: 'Tiles' },
  hardware: { one: 'Hardware', many: 'Hardware' },
  other: { one: 'Other', many: 'Other' },
};
