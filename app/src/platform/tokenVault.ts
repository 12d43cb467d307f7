import * as SecureStore from 'expo-secure-store';
import { deviceStorage } from './storage';
import type { TokenVault } from './tokenVault.types';

const KEY = 'quotation.session';
/** Never copied to another phone through a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const INSTALLED = 'installed';

/** An iPhone's keychain outlives the app, and would sign in whoever installs it next. The app's own storage does not. */
async function isNewlyInstalled(): Promise<boolean> {
  const [mark] = await deviceStorage.read([INSTALLED]);
  // A stored shop is proof enough without the mark.
  return !mark && (await deviceStorage.keys('')).length === 0;
}

export const tokenVault: TokenVault = {
  read: async () => ((await isNewlyInstalled()) ? null : SecureStore.getItemAsync(KEY, OPTIONS)),
  async write(text) {
    await SecureStore.setItemAsync(KEY, text, OPTIONS);
    await deviceStorage.write([[[INSTALLED, 'yes']]]);
  },
};
