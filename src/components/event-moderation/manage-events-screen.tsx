import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listModeratedPhotoEventsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { EventRow } from "@/components/photo-events/event-row";
import { EmptyState } from "@/components/ui/empty-state";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { MODERATION_QUERY_OPTIONS } from "@/hooks/moderation/moderation-cache";
import { getChannelName } from "@/utils/community";

export function ManageEventsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...listModeratedPhotoEventsInfiniteOptions(),
    ...cursorPagination,
    ...MODERATION_QUERY_OPTIONS,
  });

  return (
    <Screen>
      <ScreenHeader title={t("communityModeration.events.title")} />
      <PagedList
        query={query}
        isGrouped
        hasFloatingButton
        renderItem={(event) => (
          <EventRow
            event={event}
            detail={getChannelName(event.channel)}
            onPress={() =>
              router.navigate({
                pathname: "/moderation/photo-events/[id]",
                params: { id: event.id },
              })
            }
          />
        )}
        emptyState={
          <EmptyState
            illustration="chameleon"
            title={t("communityModeration.events.empty.title")}
            message={t("communityModeration.events.empty.message")}
          />
        }
      />
      {!query.isLoadingError && (
        <FloatingActionButton
          label={t("communityModeration.events.new")}
          onPress={() => router.navigate("/moderation/photo-events/new")}
        />
      )}
    </Screen>
  );
}
