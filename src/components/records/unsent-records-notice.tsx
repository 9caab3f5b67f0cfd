import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { translateErrorCode } from "@/api/errors";
import { Notice } from "@/components/ui/notice";
import { recordWrite } from "@/hooks/records/record-write";
import { useIsOnline } from "@/hooks/use-is-online";
import { useServices } from "@/services/services-context";
import { discardWrite, retryWrite, usePendingWrites } from "@/state/outbox";

/** Reports failed records, including those of a deleted animal, and records that wait offline. */
export function UnsentRecordsNotice(): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const isOnline = useIsOnline();
  const entries = usePendingWrites(recordWrite);
  const failedEntries = entries.filter((entry) => entry.status === "failed");
  const errorCode = failedEntries[0]?.errorCode;
  const failureTitle = t("records.failedCount", { count: failedEntries.length });

  function showFailureMenu(): void {
    const clientIds = failedEntries.map((entry) => entry.clientId);
    dialogs.showMenu({
      title: failureTitle,
      actions: [
        {
          label: t("records.retry"),
          icon: "refresh",
          onSelect: () => clientIds.forEach(retryWrite),
        },
        {
          label: t("records.discard"),
          icon: "trash-can-outline",
          isDestructive: true,
          onSelect: () => clientIds.forEach(discardWrite),
        },
      ],
    });
  }

  if (errorCode) {
    return (
      <Notice
        tone="danger"
        title={failureTitle}
        message={translateErrorCode(errorCode)}
        action={{ label: t("records.resolve"), onPress: showFailureMenu }}
      />
    );
  }
  if (isOnline || entries.length === 0) return null;
  return (
    <Notice
      icon="cloud-upload-outline"
      message={t("records.pendingCount", { count: entries.length })}
    />
  );
}
