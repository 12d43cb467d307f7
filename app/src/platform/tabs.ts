import type { OtherTabs } from './tabs.types';

/** A phone runs one copy of the app. */
export const otherTabs: OtherTabs | null = null;
