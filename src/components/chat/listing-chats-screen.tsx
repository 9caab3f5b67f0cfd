import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ThreadRow } from "@/components/chat/thread-row";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useThreadList } from "@/hooks/chat/use-thread-list";

export function ListingChatsScreen({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const { query } = useThreadList({ listingId });

  return (
    <Screen>
      <ScreenHeader title={t("chat.listingChats.title")} />
      <PagedList
        query={query}
        isGrouped
        renderItem={(conversation) => <ThreadRow conversation={conversation} />}
        emptyState={
          <EmptyState
            illustration="frog"
            title={t("chat.listingChats.empty.title")}
            message={t("chat.listingChats.empty.message")}
          />
        }
      />
    </Screen>
  );
}
