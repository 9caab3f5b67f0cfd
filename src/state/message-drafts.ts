import { storage } from "./storage";

function getStorageKey(userId: string, threadKey: string): string {
  return `message-draft:${userId}:${threadKey}`;
}

export function readDraft(userId: string, threadKey: string): string {
  return storage.getString(getStorageKey(userId, threadKey)) ?? "";
}

export function writeDraft(userId: string, threadKey: string, text: string): void {
  const key = getStorageKey(userId, threadKey);
  if (text) storage.set(key, text);
  else storage.remove(key);
}

export function deleteDrafts(userId: string): void {
  const keyPrefix = getStorageKey(userId, "");
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(keyPrefix)) storage.remove(key);
  }
}
