import { getErrorCode, getErrorStatus, isNetworkError } from "@/api/errors";
import type { Services } from "@/services/services";

import {
  deleteEntry,
  findEntry,
  outboxEntries$,
  updateEntry,
  type OutboxEntry,
} from "./outbox-store";

const MAX_PARALLEL_SENDS_PER_KIND = 4;
const MAX_INTERNAL_ERROR_COUNT = 5;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const TEMPORARY_CLIENT_ERROR_STATUSES = [401, 408, 429];

/** How one domain's writes reach the server. `Payload` must survive `JSON.stringify`. */
export interface WriteKind<Payload = unknown, Row = unknown> {
  /** Stored with each entry, so it must never change. */
  name: string;
  /** Entries with the same key are sent one at a time, oldest first. */
  getQueueKey(payload: Payload): string;
  /** Creates the row under `entry.clientId`. It can run more than once for an entry. */
  createRow(entry: OutboxEntry<Payload>, services: Services): Promise<Row>;
  /** Applies an edit made after an attempt, because a replayed create returns the earlier row. */
  updateRow?(row: Row, entry: OutboxEntry<Payload>): Promise<Row>;
  /** Deletes the row of an entry that was discarded after an attempt. */
  deleteRow?(row: Row, entry: OutboxEntry<Payload>): Promise<unknown>;
  /** Puts `row` into the query cache. The entry stays visible until this has finished. */
  cacheRow(row: Row, entry: OutboxEntry<Payload>): void | Promise<void>;
  /** Frees the local files of an entry that was delivered or discarded. */
  releaseFiles?(entry: OutboxEntry<Payload>, services: Services): void;
}

function isTemporaryError(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return isNetworkError(error) || status > 500 || TEMPORARY_CLIENT_ERROR_STATUSES.includes(status);
}

/** Sends the entries of one session. After `stop`, it ignores the results that still arrive. */
export class OutboxSender {
  private readonly activeEntriesByQueueKey = new Map<string, OutboxEntry>();
  /** Kinds that wait for the next flush, so that 150 entries do not fail 150 times offline. */
  private readonly pausedKindNames = new Set<string>();
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly kinds: WriteKind[],
    private readonly services: Services,
  ) {}

  flush(): Promise<void> {
    this.cancelRetry();
    this.pausedKindNames.clear();
    return this.sendReadyEntries();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry();
  }

  discardEntry(entry: OutboxEntry): void {
    const mayHaveRow = entry.isAttempted && entry.status !== "failed";
    if (mayHaveRow && this.findKind(entry)?.deleteRow) {
      updateEntry(entry.clientId, { status: "discarded" });
    } else {
      this.removeEntry(entry);
    }
  }

  private findKind(entry: OutboxEntry): WriteKind | undefined {
    return this.kinds.find((kind) => kind.name === entry.kindName);
  }

  private removeEntry(entry: OutboxEntry): void {
    deleteEntry(entry.clientId);
    this.findKind(entry)?.releaseFiles?.(entry, this.services);
  }

  private canSendEntry({ kindName, queueKey }: OutboxEntry): boolean {
    const activeEntries = [...this.activeEntriesByQueueKey.values()];
    const activeCount = activeEntries.filter((entry) => entry.kindName === kindName).length;
    return (
      activeCount < MAX_PARALLEL_SENDS_PER_KIND &&
      !this.activeEntriesByQueueKey.has(queueKey) &&
      !this.pausedKindNames.has(kindName)
    );
  }

  private async sendReadyEntries(): Promise<void> {
    if (this.isStopped) return;
    const visitedQueueKeys = new Set<string>();
    const attempts: Promise<void>[] = [];
    for (const entry of outboxEntries$.peek()) {
      if (entry.status === "failed" || visitedQueueKeys.has(entry.queueKey)) continue;
      visitedQueueKeys.add(entry.queueKey);
      const kind = this.findKind(entry);
      if (kind && this.canSendEntry(entry)) {
        attempts.push(this.runAttempt(kind, entry));
      }
    }
    await Promise.all(attempts);
  }

  private async runAttempt(kind: WriteKind, entry: OutboxEntry): Promise<void> {
    this.activeEntriesByQueueKey.set(entry.queueKey, entry);
    try {
      await this.deliverEntry(kind, entry);
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch (error) {
      this.handleFailure(entry, error);
    }
    this.activeEntriesByQueueKey.delete(entry.queueKey);
    await this.sendReadyEntries();
  }

  private async deliverEntry(kind: WriteKind, entry: OutboxEntry): Promise<void> {
    if (!entry.isAttempted) updateEntry(entry.clientId, { isAttempted: true });
    let row = await kind.createRow(entry, this.services);
    if (this.isOutdated(entry)) return;

    if (entry.status === "discarded") {
      await kind.deleteRow?.(row, entry);
    } else {
      if (entry.revision > 0 && kind.updateRow) row = await kind.updateRow(row, entry);
      if (this.isOutdated(entry)) return;
      await kind.cacheRow(row, entry);
    }
    if (!this.isOutdated(entry)) this.removeEntry(entry);
  }

  /** Whether the session ended, or `entry` was edited or discarded, since its attempt started. */
  private isOutdated({ clientId, revision, status }: OutboxEntry): boolean {
    const storedEntry = findEntry(clientId);
    return this.isStopped || storedEntry?.revision !== revision || storedEntry.status !== status;
  }

  private handleFailure(entry: OutboxEntry, error: unknown): void {
    if (this.isOutdated(entry)) return;
    if (isTemporaryError(error)) {
      this.scheduleRetry(entry);
      return;
    }
    const status = getErrorStatus(error);
    if (status === undefined) {
      this.services.crashReporter.reportError(error);
    }
    const internalErrorCount = entry.internalErrorCount + 1;
    if (status === 500 && internalErrorCount < MAX_INTERNAL_ERROR_COUNT) {
      updateEntry(entry.clientId, { internalErrorCount });
      this.scheduleRetry(entry);
    } else if (entry.status === "discarded") {
      this.removeEntry(entry);
    } else {
      const errorCode = getErrorCode(error) ?? "unexpected";
      updateEntry(entry.clientId, { status: "failed", errorCode });
    }
  }

  private scheduleRetry(entry: OutboxEntry): void {
    this.pausedKindNames.add(entry.kindName);
    if (this.retryTimer !== undefined) return;
    this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}
