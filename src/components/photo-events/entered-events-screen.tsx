import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listEnteredPhotoEventsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { EventRow } from "@/components/photo-events/event-row";
import { AppText } from "@/components/ui/app-text";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { openPhotoEvent } from "@/hooks/community/community-routes";
import { getChannelName } from "@/utils/community";

/** Leads to each of the user's entries, also in a channel that is archived and so unlisted. */
export function EnteredEventsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...listEnteredPhotoEventsInfiniteOptions(),
    ...cursorPagination,
  });
  const hasEvents = !!query.data?.pages[0]?.items.length;

  return (
    <Screen>
      <ScreenHeader title={t("photoEvents.entered.title")} />
      <PagedList
        query={query}
        isGrouped
        renderItem={(event) => (
          <EventRow
            event={event}
            detail={getChannelName(event.channel)}
            onPress={() => openPhotoEvent(event.id)}
          />
        )}
        footer={
          hasEvents && <AppText variant="secondary">{t("photoEvents.entered.footnote")}</AppText>
        }
        emptyState={
          <EmptyState
            illustration="chameleon"
            title={t("photoEvents.entered.empty.title")}
            message={t("photoEvents.entered.empty.message")}
            action={{
              label: t("photoEvents.entered.empty.action"),
              onPress: () => router.dismissTo("/community"),
            }}
          />
        }
      />
    </Screen>
  );
}
