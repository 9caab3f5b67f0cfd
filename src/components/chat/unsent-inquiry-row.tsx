import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getMessagePreview } from "@/components/chat/message-preview";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListRow } from "@/components/ui/list-row";
import { createPendingRow } from "@/hooks/chat/message-rows";
import type { PendingMessage } from "@/hooks/chat/message-write";
import { openListingThread } from "@/hooks/chat/thread";
import { useMessageMenu } from "@/hooks/chat/use-message-menu";
import { useAccount } from "@/hooks/use-account";

/** A failed inquiry opens its menu, because its listing may no longer exist. */
export function UnsentInquiryRow({ inquiry }: { inquiry: PendingMessage }): ReactElement {
  const { t } = useTranslation();
  const row = createPendingRow(inquiry, useAccount().id);
  const showMenu = useMessageMenu(row);
  const hasFailed = inquiry.status === "failed";

  return (
    <ListRow
      leading={
        <IconDisc
          icon={hasFailed ? "alert-circle-outline" : "clock-outline"}
          tone={hasFailed ? "danger" : "neutral"}
        />
      }
      title={inquiry.payload.listingTitle}
      subtitle={`${t(hasFailed ? "chat.status.failed" : "chat.status.pending")} · ${getMessagePreview(row)}`}
      subtitleLineCount={1}
      onPress={hasFailed ? showMenu : () => openListingThread(inquiry.payload.listingId)}
    />
  );
}
