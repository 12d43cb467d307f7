import type { WatchTypedScans } from './typedScans.types';

/** A phone gives an app keys only inside a text field, and it scans with its camera. */
export const watchTypedScans: WatchTypedScans = () => () => undefined;
