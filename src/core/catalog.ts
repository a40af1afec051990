import type { DoseUnit } from './dose';
import type { Route } from './model';

/** A listed product. It has no dose, because the app suggests none. */
export interface CatalogProduct {
  readonly id: string;
  readonly name: string;
  readonly ingredient: string;
  readonly route: Route;
  readonly frequency: 'weekly' | 'daily';
  readonly unit: DoseUnit;
}

const WEEKLY_INJECTION = { route: 'injection', frequency: 'weekly', unit: 'mg' } as const;
const DAILY_INJECTION = { route: 'injection', frequency: 'daily', unit: 'mg' } as const;
const DAILY_TABLET = { route: 'oral', frequency: 'daily', unit: 'mg' } as const;

export const CATALOG: readonly CatalogProduct[] = [
  { id: 'ozempic', name: 'Ozempic', ingredient: 'semaglutide', ...WEEKLY_INJECTION },
  { id: 'wegovy', name: 'Wegovy', ingredient: 'semaglutide', ...WEEKLY_INJECTION },
  { id: 'wegovyHd', name: 'Wegovy HD', ingredient: 'semaglutide', ...WEEKLY_INJECTION },
  { id: 'mounjaro', name: 'Mounjaro', ingredient: 'tirzepatide', ...WEEKLY_INJECTION },
  { id: 'zepbound', name: 'Zepbound', ingredient: 'tirzepatide', ...WEEKLY_INJECTION },
  { id: 'trulicity', name: 'Trulicity', ingredient: 'dulaglutide', ...WEEKLY_INJECTION },
  { id: 'bydureonBcise', name: 'Bydureon BCise', ingredient: 'exenatide', ...WEEKLY_INJECTION },
  { id: 'victoza', name: 'Victoza', ingredient: 'liraglutide', ...DAILY_INJECTION },
  { id: 'saxenda', name: 'Saxenda', ingredient: 'liraglutide', ...DAILY_INJECTION },
  { id: 'adlyxin', name: 'Adlyxin', ingredient: 'lixisenatide', ...DAILY_INJECTION, unit: 'mcg' },
  { id: 'lyxumia', name: 'Lyxumia', ingredient: 'lixisenatide', ...DAILY_INJECTION, unit: 'mcg' },
  { id: 'rybelsus', name: 'Rybelsus', ingredient: 'semaglutide', ...DAILY_TABLET },
  { id: 'wegovyTablets', name: 'Wegovy tablets', ingredient: 'semaglutide', ...DAILY_TABLET },
  { id: 'ozempicTablets', name: 'Ozempic tablets', ingredient: 'semaglutide', ...DAILY_TABLET },
  { id: 'foundayo', name: 'Foundayo', ingredient: 'orforglipron', ...DAILY_TABLET },
];

/** Ignores case, since camel case leaves "wegovyHD" and "wegovyHd" both plausible in a file. */
export function findCatalogProduct(id: string | null): CatalogProduct | undefined {
  return CATALOG.find((product) => product.id.toLowerCase() === id?.toLowerCase());
}

/** Products whose name or ingredient contains every word of `query`. */
export function searchCatalog(query: string): CatalogProduct[] {
  const words = query.toLowerCase().split(/\s+/);
  return CATALOG.filter((product) => {
    const searchText = `${product.name} ${product.ingredient}`.toLowerCase();
    return words.every((word) => searchText.includes(word));
  });
}
