import { useInfiniteQuery } from "@tanstack/react-query";

import type { RecordKind } from "@/api/generated";
import { listRecordsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { selectRecords, type RecordItem } from "@/utils/records";

/** The records on the phone, followed by older pages from the server. A null `kind` loads nothing. */
export function useRecordHistory(animal: ScheduledAnimal, kind: RecordKind | null) {
  const historyQuery = useInfiniteQuery({
    ...listRecordsInfiniteOptions({
      path: { animal_id: animal.id },
      query: { kind: kind ?? "feeding" },
    }),
    ...cursorPagination,
    enabled: kind !== null,
  });
  const loadedRecords = historyQuery.data?.pages.flatMap((page) => page.items) ?? [];
  const records: RecordItem[] = kind
    ? selectRecords([...loadedRecords, ...animal.recentRecords], kind)
    : [];

  function loadNextPage(): void {
    if (kind && historyQuery.hasNextPage) void historyQuery.fetchNextPage({ cancelRefetch: false });
  }

  return { records, historyQuery, loadNextPage };
}
