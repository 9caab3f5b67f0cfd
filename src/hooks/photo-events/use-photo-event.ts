import { useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { PageEventEntryDetail, PhotoEventDetail } from "@/api/generated";
import {
  getPhotoEventOptions,
  listEventEntriesInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";

export function usePhotoEvent(eventId: string): UseQueryResult<PhotoEventDetail> {
  // A notification can open the event right after its decision.
  return useQuery({ ...getPhotoEventOptions({ path: { event_id: eventId } }), staleTime: 0 });
}

export function useEventEntries(eventId: string): PagedQuery<PageEventEntryDetail> {
  return useInfiniteQuery({
    ...listEventEntriesInfiniteOptions({ path: { event_id: eventId } }),
    ...cursorPagination,
    staleTime: 0,
  });
}
