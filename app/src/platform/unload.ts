import type { WarnBeforeUnload } from './unload.types';

/** A phone gives an app no say in being closed. */
export const warnBeforeUnload: WarnBeforeUnload = () => () => undefined;
