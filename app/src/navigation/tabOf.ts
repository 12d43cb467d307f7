import type { StackRoutes, TabRoutes } from '@/constants/routes';

const TAB_OF_SCREEN: Record<string, keyof TabRoutes> = {
  Tabs: 'Home',
  Home: 'Home',
  Catalogue: 'Catalogue',
  Product: 'Catalogue',
  ProductEdit: 'Catalogue',
  Tags: 'Catalogue',
  Scan: 'Scan',
  Quotations: 'Quotations',
  Quotation: 'Quotations',
  Editor: 'Quotations',
} satisfies Partial<Record<keyof StackRoutes | keyof TabRoutes, keyof TabRoutes>>;

/** The tab that a screen belongs under, however it was reached. */
export function tabOf(screen: string = 'Home'): keyof TabRoutes {
  return TAB_OF_SCREEN[screen] ?? 'More';
}
