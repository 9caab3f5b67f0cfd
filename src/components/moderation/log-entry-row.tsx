import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LogEntryDetail } from "@/api/generated";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListRow } from "@/components/ui/list-row";
import { formatRelativeTime } from "@/utils/format-date";
import { joinDetails } from "@/utils/join-text";
import { ACTION_STYLES, getTargetLabel } from "@/utils/moderation";
import { getUserName } from "@/utils/user-name";

export function LogEntryRow({ entry }: { entry: LogEntryDetail }): ReactElement {
  const { t } = useTranslation();
  const details = joinDetails(
    entry.undoneAt && t("moderation.log.undone"),
    formatRelativeTime(entry.createdAt),
    entry.affectedUser && getUserName(entry.affectedUser),
  );
  const targetLabel = getTargetLabel(entry);

  return (
    <ListRow
      leading={
        entry.undoneAt ? (
          <IconDisc icon="undo" tone="neutral" />
        ) : (
          <IconDisc {...ACTION_STYLES[entry.action]} />
        )
      }
      title={t(`moderation.actions.${entry.action}`)}
      titleColor={entry.undoneAt ? "textSecondary" : "text"}
      subtitle={targetLabel ? `${details}\n${targetLabel}` : details}
      subtitleLineCount={3}
      onPress={() => router.navigate(`/moderation/log/${entry.id}`)}
    />
  );
}
