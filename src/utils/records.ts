import type { RecordEntry, RecordKind } from "@/api/generated";

import { countDays } from "./epoch-day";
import { compareStrings } from "./text-search";

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

/** What the keeper enters. */
export type RecordContent = OmitFromEach<RecordEntry, "id" | "clientId" | "createdAt">;

/** A record from the server, which has an `id`, or from the outbox, which has a `delivery`. */
export type RecordItem = RecordContent & {
  id?: string;
  clientId: string;
  createdAt: string;
  delivery?: { isFailed: boolean; errorCode: string | null };
};

export type RecordOfKind<Kind extends RecordKind> = Extract<RecordItem, { kind: Kind }>;

/** Returns the records of `kind`, newest first. Of two with one `clientId`, the later one wins. */
export function selectRecords<Kind extends RecordKind>(
  records: RecordItem[],
  kind: Kind,
): RecordOfKind<Kind>[] {
  const matches = records.filter((record): record is RecordOfKind<Kind> => record.kind === kind);
  return [...new Map(matches.map((record) => [record.clientId, record])).values()].sort(
    (first, second) =>
      compareStrings(second.date, first.date) || compareStrings(second.createdAt, first.createdAt),
  );
}

/** The mean number of days between `records`, which are newest first. Needs two different dates. */
export function getMeanIntervalDays(records: { date: string }[]): number | null {
  const [newestDate, ...olderDates] = new Set(records.map((record) => record.date));
  const oldestDate = olderDates.at(-1);
  if (!newestDate || !oldestDate) return null;
  return Math.round(countDays(oldestDate, newestDate) / olderDates.length);
}
