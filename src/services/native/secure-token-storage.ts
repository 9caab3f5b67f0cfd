import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "../token-storage";

const STORAGE_KEY = "credentials";
// iOS can prewarm the app while the device is locked, where the default accessibility class fails.
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  read: () => SecureStore.getItem(STORAGE_KEY, STORAGE_OPTIONS),
  write: (value) => SecureStore.setItem(STORAGE_KEY, value, STORAGE_OPTIONS),
  clear: () => void SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
