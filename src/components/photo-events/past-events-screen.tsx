import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listPastPhotoEventsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { EventRow } from "@/components/photo-events/event-row";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { openPhotoEvent } from "@/hooks/community/community-routes";
import { getChannelName } from "@/utils/community";
import { formatCalendarDate } from "@/utils/format-date";

export function PastEventsScreen({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...listPastPhotoEventsInfiniteOptions({ path: { channel_id: channelId } }),
    ...cursorPagination,
  });
  const channel = query.data?.pages[0]?.items[0]?.channel;

  return (
    <Screen>
      <ScreenHeader
        title={t("photoEvents.past.title")}
        subtitle={channel && getChannelName(channel)}
      />
      <PagedList
        query={query}
        isGrouped
        renderItem={(event) => (
          <EventRow
            event={event}
            detail={formatCalendarDate(event.lastDay)}
            onPress={() => openPhotoEvent(event.id)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="chameleon"
            title={t("photoEvents.past.empty.title")}
            message={t("photoEvents.past.empty.message")}
          />
        }
      />
    </Screen>
  );
}
