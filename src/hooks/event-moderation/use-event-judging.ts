import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import {
  pickPhotoEventWinner,
  type EventEntryDetail,
  type PageEventEntryDetail,
  type PhotoEventDetail,
  type PhotoEventStatus,
} from "@/api/generated";
import { listModeratedEventEntriesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import { refreshEventQueries } from "@/hooks/community/community-cache";
import { MODERATION_QUERY_OPTIONS } from "@/hooks/moderation/moderation-cache";
import { usePhotoEvent } from "@/hooks/photo-events/use-photo-event";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";

type WinnerPick = { entry: EventEntryDetail; status: PhotoEventStatus };

type EventJudgingResult = {
  eventQuery: UseQueryResult<PhotoEventDetail>;
  entriesQuery: PagedQuery<PageEventEntryDetail>;
  winnerMutation: UseMutationResult<void, Error, WinnerPick>;
};

export function useEventJudging(eventId: string): EventJudgingResult {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const path = { event_id: eventId };
  const eventQuery = usePhotoEvent(eventId);
  const entriesQuery = useInfiniteQuery({
    ...listModeratedEventEntriesInfiniteOptions({ path }),
    ...cursorPagination,
    ...MODERATION_QUERY_OPTIONS,
  });

  const winnerMutation = useMutation({
    mutationFn: async ({ entry, status }: WinnerPick) => {
      const isConfirmed = await dialogs.confirm({
        title: t("communityModeration.events.pick.title", { name: entry.user.displayName }),
        message: t(`communityModeration.events.pick.messages.${status}`),
        confirmLabel: t("communityModeration.events.pick.confirm"),
      });
      if (!isConfirmed) return;
      await pickPhotoEventWinner({ path, body: { entryId: entry.id } });
      showToast(t("communityModeration.events.pick.result"));
    },
    // After a failure too, because the entry may have been withdrawn.
    onSettled: refreshEventQueries,
  });

  return { eventQuery, entriesQuery, winnerMutation };
}
