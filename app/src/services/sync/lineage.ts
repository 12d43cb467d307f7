import type { Instant } from '@quotation/domain/calendar';

/**
 * An unbroken run of versions of one draft that this device itself made. An editor that opened any of them has seen all that
 * is in the last, so its save is based on that one. A colleague's version is never part of a run, and so still conflicts.
 */
export interface Lineage {
  /** The version that the run began from. For a draft made here, a time from the device's own clock. */
  origin: Instant;
  first: Instant;
  head: Instant;
  /** The write that made `head`. */
  key: string;
}

export function currentBase(lineage: Lineage | undefined, base: Instant): Instant {
  const inRun = lineage && (base === lineage.origin || (base >= lineage.first && base <= lineage.head));
  return inRun ? lineage.head : base;
}

/** The write `key`, edited from `base`, became the server's version `made`. */
export function extendedLineage(lineage: Lineage | undefined, base: Instant, made: Instant, key: string): Lineage {
  const unbroken = lineage?.head === currentBase(lineage, base);
  return unbroken ? { ...lineage, head: made, key } : { origin: base, first: made, head: made, key };
}
