import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OwnEventEntry, PhotoEventDetail } from "@/api/generated";
import { flattenPages } from "@/api/pagination";
import { EntryCard } from "@/components/photo-events/entry-card";
import { EventHeadline } from "@/components/photo-events/event-headline";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { PagedList } from "@/components/ui/paged-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useWithdrawAction } from "@/hooks/photo-events/use-entry-actions";
import { useEventEntries, usePhotoEvent } from "@/hooks/photo-events/use-photo-event";

import { EventSkeleton } from "./event-skeleton";

export function PhotoEventScreen({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const eventQuery = usePhotoEvent(eventId);
  const entriesQuery = useEventEntries(eventId);
  const entries = flattenPages(entriesQuery.data);

  return (
    <Screen>
      <ScreenHeader title={t("photoEvents.title")} />
      <QueryView query={eventQuery} skeleton={<EventSkeleton />}>
        {(event) => (
          <>
            <PagedList
              query={entriesQuery}
              columnCount={2}
              header={<EventIntro event={event} />}
              renderItem={(entry) => <EntryCard entry={entry} gallery={entries} />}
              emptyState={
                <EmptyState
                  isCompact
                  illustration="egg"
                  title={t("photoEvents.empty.title")}
                  message={event.canSubmit ? t("photoEvents.empty.message") : undefined}
                />
              }
              onRefresh={eventQuery.refetch}
            />
            {event.canSubmit && (
              <BottomBar>
                <Button
                  icon="camera-outline"
                  variant={event.ownEntry ? "secondary" : "accent"}
                  label={event.ownEntry ? t("photoEvents.replace") : t("photoEvents.submit")}
                  onPress={() =>
                    router.navigate({
                      pathname: "/community/events/[id]/submit",
                      params: { id: eventId },
                    })
                  }
                />
              </BottomBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function EventIntro({ event }: { event: PhotoEventDetail }): ReactElement {
  return (
    <>
      {event.winningEntry && <EntryCard entry={event.winningEntry} isLarge />}
      {event.ownEntry && (
        <OwnEntryNotice entry={event.ownEntry} isDecided={event.status === "decided"} />
      )}
      <EventHeadline event={event} />
    </>
  );
}

type OwnEntryNoticeProps = { entry: OwnEventEntry; isDecided: boolean };

function OwnEntryNotice({ entry, isDecided }: OwnEntryNoticeProps): ReactElement {
  const { t } = useTranslation();
  const withdrawAction = useWithdrawAction(entry);
  if (entry.removedAt) return <Notice tone="danger" message={t("errors.event_entry_removed")} />;
  if (entry.winner) {
    const message = t("photoEvents.hasWon");
    return (
      <Notice tone="success" icon="trophy-outline" message={message} action={withdrawAction} />
    );
  }

  const message = isDecided ? t("photoEvents.hasTakenPart") : t("photoEvents.hasEntered");
  return <Notice tone="success" message={message} action={withdrawAction} />;
}
