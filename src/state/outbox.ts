import { replaceEqualDeep } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useSyncExternalStore } from "react";

import type { Services } from "@/services/services";
import { onForeground } from "@/utils/app-state";

import { connection$ } from "./connection";
import { OutboxSender, type WriteKind } from "./outbox-sender";
import {
  findEntry,
  loadEntries,
  outboxEntries$,
  saveEntries,
  updateEntry,
  type OutboxEntry,
} from "./outbox-store";
import { session$ } from "./session";

export type { OutboxEntry, WriteKind };

const PENDING_STATE = { status: "pending", errorCode: null, internalErrorCount: 0 } as const;

const entriesByKindName = new Map<string, OutboxEntry[]>();
let sender: OutboxSender | null = null;

/** Loads and sends the entries of whoever is signed in. Returns a function that stops it. */
export function startOutbox(kinds: WriteKind[], services: Services): () => void {
  function restartSender(): void {
    sender?.stop();
    loadEntries();
    sender = new OutboxSender(kinds, services);
    void flushOutbox();
  }

  restartSender();
  const removeSessionListener = session$.userId.onChange(restartSender);
  const removeNetworkListener = connection$.hasNetwork.onChange(({ value: hasNetwork }) => {
    if (hasNetwork) void flushOutbox();
  });
  const removeForegroundListener = onForeground(() => void flushOutbox());

  return () => {
    removeSessionListener();
    removeNetworkListener();
    removeForegroundListener();
    sender?.stop();
  };
}

/** Sends the pending entries. Resolves when each is delivered, failed or waiting for a retry. */
export async function flushOutbox(): Promise<void> {
  await sender?.flush();
}

function createEntry<Payload>(kind: WriteKind<Payload>, payload: Payload): OutboxEntry {
  return {
    ...PENDING_STATE,
    clientId: randomUUID(),
    kindName: kind.name,
    queueKey: kind.getQueueKey(payload),
    payload,
    createdAt: new Date().toISOString(),
    isAttempted: false,
    revision: 0,
  };
}

function appendEntries(entries: OutboxEntry[]): void {
  saveEntries([...outboxEntries$.peek(), ...entries]);
  void flushOutbox();
}

/** Stores `payload` on the phone, starts sending it, and returns its `clientId`. */
export function enqueueWrite<Payload>(kind: WriteKind<Payload>, payload: Payload): string {
  const entry = createEntry(kind, payload);
  appendEntries([entry]);
  return entry.clientId;
}

/** Stores all `payloads` in one write, so that a crash keeps all of them or none. */
export function enqueueWrites<Payload>(kind: WriteKind<Payload>, payloads: Payload[]): void {
  appendEntries(payloads.map((payload) => createEntry(kind, payload)));
}

/**
 * Replaces the payload of an entry and sends it again; `kind` needs `updateRow`. Returns `false` if
 * the entry was delivered meanwhile, in which case the caller edits the server row.
 */
export function editWrite<Payload>(
  kind: WriteKind<Payload>,
  clientId: string,
  payload: Payload,
): boolean {
  const entry = findEntry(clientId);
  if (!entry) return false;
  updateEntry(clientId, {
    ...PENDING_STATE,
    payload,
    queueKey: kind.getQueueKey(payload),
    revision: entry.isAttempted ? entry.revision + 1 : 0,
  });
  void flushOutbox();
  return true;
}

export function retryWrite(clientId: string): void {
  if (findEntry(clientId)?.status !== "failed") return;
  updateEntry(clientId, PENDING_STATE);
  void flushOutbox();
}

/** Removes a pending or failed entry. Returns `false` if it was delivered meanwhile. */
export function discardWrite(clientId: string): boolean {
  const entry = findEntry(clientId);
  if (!entry) return false;
  sender?.discardEntry(entry);
  void flushOutbox();
  return true;
}

/** Returns the pending and failed entries of `kind`, oldest first, optionally of one queue. */
export function selectPendingWrites<Payload>(
  entries: OutboxEntry[],
  kind: WriteKind<Payload>,
  queueKey?: string,
): OutboxEntry<Payload>[] {
  return entries.filter(
    (entry): entry is OutboxEntry<Payload> =>
      entry.kindName === kind.name &&
      entry.status !== "discarded" &&
      (queueKey === undefined || entry.queueKey === queueKey),
  );
}

/** Returns the same array until an entry of `kindName` changes. */
function getEntriesOfKind(kindName: string): OutboxEntry[] {
  const entries = replaceEqualDeep(
    entriesByKindName.get(kindName),
    outboxEntries$.peek().filter((entry) => entry.kindName === kindName),
  );
  entriesByKindName.set(kindName, entries);
  return entries;
}

/** `selectPendingWrites` on the current outbox. Entries of other kinds cause no render. */
export function usePendingWrites<Payload>(
  kind: WriteKind<Payload>,
  queueKey?: string,
): OutboxEntry<Payload>[] {
  const entries = useSyncExternalStore(outboxEntries$.onChange, () => getEntriesOfKind(kind.name));
  return selectPendingWrites(entries, kind, queueKey);
}
