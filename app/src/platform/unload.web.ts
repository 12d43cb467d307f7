import type { WarnBeforeUnload } from './unload.types';

export const warnBeforeUnload: WarnBeforeUnload = () => {
  const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
};
