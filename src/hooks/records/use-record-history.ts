import { useInfiniteQuery } from "@tanstack/react-query";

import type { PageRecordEntry, RecordKind } from "@/api/generated";
import { listRecordsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, fetchNextPage, flattenPages, type PagedQuery } from "@/api/pagination";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { selectRecords, type RecordItem } from "@/utils/records";

type RecordHistoryResult = {
  records: RecordItem[];
  historyQuery: PagedQuery<PageRecordEntry>;
  loadNextPage: () => void;
};

/** The records on the phone, followed by older pages from the server. A null `kind` loads nothing. */
export function useRecordHistory(
  animal: ScheduledAnimal,
  kind: RecordKind | null,
): RecordHistoryResult {
  const historyQuery = useInfiniteQuery({
    ...listRecordsInfiniteOptions({
      path: { animal_id: animal.id },
      query: { kind: kind ?? "feeding" },
    }),
    ...cursorPagination,
    enabled: kind !== null,
  });
  const loadedRecords = flattenPages(historyQuery.data);
  const records: RecordItem[] = kind
    ? selectRecords([...loadedRecords, ...animal.recentRecords], kind)
    : [];

  function loadNextPage(): void {
    if (kind) void fetchNextPage(historyQuery);
  }

  return { records, historyQuery, loadNextPage };
}
