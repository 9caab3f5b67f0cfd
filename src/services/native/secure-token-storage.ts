import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "../token-storage";

const STORAGE_KEY = "credentials";
// iOS can prewarm the app while the device is locked, where the default accessibility class fails.
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function readCredentials(): string | null {
  try {
    return SecureStore.getItem(STORAGE_KEY, STORAGE_OPTIONS);
  } catch {
    // Android's keystore can lose its key. The user then signs in again, which replaces the value.
    return null;
  }
}

export const secureTokenStorage: TokenStorage = {
  read: readCredentials,
  write: (value) => SecureStore.setItem(STORAGE_KEY, value, STORAGE_OPTIONS),
  clear: () => void SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
