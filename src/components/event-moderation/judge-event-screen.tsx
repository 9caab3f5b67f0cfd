import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { flattenPages } from "@/api/pagination";
import { EntryCard } from "@/components/photo-events/entry-card";
import { EventHeadline } from "@/components/photo-events/event-headline";
import { EventSkeleton } from "@/components/photo-events/event-skeleton";
import { Divider } from "@/components/ui/divider";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { PagedList } from "@/components/ui/paged-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { TextButton } from "@/components/ui/text-button";
import { useEventJudging } from "@/hooks/event-moderation/use-event-judging";

export function JudgeEventScreen({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { eventQuery, entriesQuery, winnerMutation } = useEventJudging(eventId);
  const entries = flattenPages(entriesQuery.data);
  const isEditable = !!eventQuery.data && eventQuery.data.status !== "decided";
  const openEditor = () =>
    router.navigate({ pathname: "/moderation/photo-events/[id]/edit", params: { id: eventId } });

  return (
    <Screen>
      <ScreenHeader
        title={t("communityModeration.events.judge")}
        actions={
          isEditable && (
            <IconButton icon="pencil-outline" label={t("common.edit")} onPress={openEditor} />
          )
        }
      />
      <QueryView query={eventQuery} skeleton={<EventSkeleton />}>
        {(event) => (
          <PagedList
            query={entriesQuery}
            columnCount={2}
            header={<EventHeadline event={event} />}
            renderItem={(entry) => (
              <EntryCard entry={entry} gallery={entries}>
                <Divider />
                <TextButton
                  icon="trophy-outline"
                  label={t("communityModeration.events.pick.action")}
                  disabled={entry.winner || winnerMutation.isPending}
                  onPress={() => winnerMutation.mutate({ entry, status: event.status })}
                />
              </EntryCard>
            )}
            emptyState={
              <EmptyState
                isCompact
                illustration="egg"
                title={t("photoEvents.empty.title")}
                message={isEditable ? t("communityModeration.events.noEntries") : undefined}
                action={
                  isEditable
                    ? { label: t("communityModeration.events.edit"), onPress: openEditor }
                    : undefined
                }
              />
            }
            onRefresh={eventQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
