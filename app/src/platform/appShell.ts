import type { AppShell } from './appShell.types';

/** An installed app has both already. */
export const appShell: AppShell = {
  keepOnDevice: async () => undefined,
  protectStorage: async () => undefined,
};
