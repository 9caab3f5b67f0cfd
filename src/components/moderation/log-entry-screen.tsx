import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LogEntryReview } from "@/api/generated";
import { getLogEntryOptions } from "@/api/generated/@tanstack/react-query.gen";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonIntro } from "@/components/ui/skeleton-intro";
import { MODERATION_QUERY_OPTIONS } from "@/hooks/moderation/moderation-cache";
import { formatDateAndTime, getTargetLabel } from "@/utils/moderation";
import { getUserName } from "@/utils/user-name";

import { ActionHeadline } from "./action-headline";
import { TextRow } from "./text-row";

export function LogEntryScreen({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    ...getLogEntryOptions({ path: { entry_id: entryId } }),
    ...MODERATION_QUERY_OPTIONS,
  });

  return (
    <Screen>
      <ScreenHeader title={t("moderation.log.entry")} subtitle={query.data?.reference} />
      <QueryView query={query} skeleton={<SkeletonIntro />}>
        {(entry) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ActionHeadline entry={entry} title={t(`moderation.actions.${entry.action}`)} />
              <UndoNotice entry={entry} />
              <EntryFacts entry={entry} />
            </ScrollContent>
            {entry.canUndo && (
              <BottomBar>
                <Button
                  icon="undo"
                  label={t("moderation.undo.title")}
                  variant="secondary"
                  onPress={() =>
                    router.navigate({
                      pathname: "/half-sheets/undo-action",
                      params: { entryId, action: entry.action },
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

function UndoNotice({ entry }: { entry: LogEntryReview }): ReactElement | null {
  const { t } = useTranslation();
  if (entry.canUndo) return null;
  if (!entry.undoneAt || !entry.undoneBy) {
    return <Notice tone="neutral" icon="lock-outline" message={t("moderation.log.final")} />;
  }

  return (
    <Notice
      tone="info"
      icon="undo"
      title={t("moderation.log.undone")}
      message={`${entry.undoReason}\n${getUserName(entry.undoneBy)} · ${formatDateAndTime(entry.undoneAt)}`}
    />
  );
}

function EntryFacts({ entry }: { entry: LogEntryReview }): ReactElement {
  const { t } = useTranslation();
  const { affectedUser, reportId } = entry;

  return (
    <ListGroup>
      {!!entry.targetLabel && (
        <TextRow label={t("moderation.target")} text={getTargetLabel(entry)} />
      )}
      {!!entry.reason && <TextRow label={t("moderation.reason")} text={entry.reason} />}
      {affectedUser && (
        <TextRow label={t("moderation.targets.user")} text={getUserName(affectedUser)} />
      )}
      <TextRow label={t("moderation.log.moderator")} text={getUserName(entry.moderator)} />
      {reportId && (
        <ListRow
          icon="flag-outline"
          title={t("moderation.log.openReport")}
          onPress={() => router.navigate(`/moderation/reports/${reportId}`)}
        />
      )}
    </ListGroup>
  );
}
