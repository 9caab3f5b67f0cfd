import { session$ } from "./session";
import { createShallowObservable } from "./shallow-observable";
import { storage } from "./storage";

/** Raise it with any change to `OutboxEntry` or a payload, and convert older data when reading. */
const STORAGE_VERSION = 1;

export interface OutboxEntry<Payload = unknown> {
  /** Sent with every attempt, so that the server stores the write once. */
  clientId: string;
  kindName: string;
  queueKey: string;
  payload: Payload;
  /** The ISO instant at which the entry was enqueued. */
  createdAt: string;
  /** A `discarded` entry is hidden, and waits for the deletion of its server row. */
  status: "pending" | "failed" | "discarded";
  /** Why a `failed` entry failed; an argument for `translateErrorCode`. */
  errorCode: string | null;
  internalErrorCount: number;
  /** Whether an attempt has started, so that the server may hold the row. */
  isAttempted: boolean;
  /** The number of edits since the first attempt. */
  revision: number;
}

interface StoredOutbox {
  version: number;
  entries: OutboxEntry[];
}

function getStorageKey(userId: string): string {
  return `outbox:${userId}`;
}

function readEntries(userId: string): OutboxEntry[] {
  const json = storage.getString(getStorageKey(userId));
  return json ? (JSON.parse(json) as StoredOutbox).entries : [];
}

/** The signed-in user's entries, oldest first. */
export const outboxEntries$ = createShallowObservable<OutboxEntry[]>([]);

export function loadEntries(): void {
  const userId = session$.userId.peek();
  outboxEntries$.set(userId ? readEntries(userId) : []);
}

export function saveEntries(entries: OutboxEntry[]): void {
  const userId = session$.userId.peek();
  if (!userId) {
    throw new Error("Cannot change the outbox while signed out.");
  }
  const storedOutbox: StoredOutbox = { version: STORAGE_VERSION, entries };
  storage.set(getStorageKey(userId), JSON.stringify(storedOutbox));
  outboxEntries$.set(entries);
}

/** Deletes the outbox of the signed-out `userId` and returns its entries. */
export function deleteOutbox(userId: string): OutboxEntry[] {
  const entries = readEntries(userId);
  storage.remove(getStorageKey(userId));
  return entries;
}

export function findEntry(clientId: string): OutboxEntry | undefined {
  return outboxEntries$.peek().find((entry) => entry.clientId === clientId);
}

export function updateEntry(clientId: string, changes: Partial<OutboxEntry>): void {
  saveEntries(
    outboxEntries$
      .peek()
      .map((entry) => (entry.clientId === clientId ? { ...entry, ...changes } : entry)),
  );
}

export function deleteEntry(clientId: string): void {
  saveEntries(outboxEntries$.peek().filter((entry) => entry.clientId !== clientId));
}
