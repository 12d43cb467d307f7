import { deviceStorage } from './storage.web';
import type { TokenVault } from './tokenVault.types';

const KEY = 'session';

// Not localStorage: another tab can hear of a change there before it can read it.
export const tokenVault: TokenVault = {
  read: async () => (await deviceStorage.read([KEY]))[0] ?? null,
  write: (text) => deviceStorage.write([[[KEY, text]]]),
};
