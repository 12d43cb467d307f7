import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from './tokenVault.types';

const KEY = 'quotation.session';
/** Never copied to another phone through a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
};
