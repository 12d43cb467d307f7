const MB = 1024 * 1024;

/** A device holds this many of the newest quotations, besides every one that is still in play. */
export const HELD_QUOTATIONS = 2000;
export const PULL_EVERY_MS = 60_000;
export const RETRY_MS = { first: 1000, longest: 15_000 } as const;
/** Thumbnails are fetched ahead until they fill `ahead`. Past `most` in all, other photos are dropped at the next start. */
export const PHOTO_BUDGET_BYTES = { ahead: 150 * MB, most: 200 * MB } as const;
