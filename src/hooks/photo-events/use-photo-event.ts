import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import {
  getPhotoEventOptions,
  listEventEntriesInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";

export function usePhotoEvent(eventId: string) {
  // A notification can open the event right after its decision.
  return useQuery({ ...getPhotoEventOptions({ path: { event_id: eventId } }), staleTime: 0 });
}

export function useEventEntries(eventId: string) {
  return useInfiniteQuery({
    ...listEventEntriesInfiniteOptions({ path: { event_id: eventId } }),
    ...cursorPagination,
    staleTime: 0,
  });
}
