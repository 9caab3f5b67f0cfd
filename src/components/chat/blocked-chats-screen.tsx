import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ThreadRow } from "@/components/chat/thread-row";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useThreadList } from "@/hooks/chat/use-thread-list";

export function BlockedChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const { query } = useThreadList({ isBlocked: true });
  const hasChats = !!query.data?.pages[0]?.items.length;

  return (
    <Screen>
      <ScreenHeader title={t("chat.blocked.title")} />
      <PagedList
        query={query}
        isGrouped
        header={hasChats && <Notice icon="lock-outline" message={t("chat.blocked.explanation")} />}
        renderItem={(conversation) => <ThreadRow conversation={conversation} />}
        emptyState={
          <EmptyState
            illustration="tortoise"
            title={t("chat.blocked.empty.title")}
            message={t("chat.blocked.empty.message")}
          />
        }
      />
    </Screen>
  );
}
