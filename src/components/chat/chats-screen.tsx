import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountButton } from "@/components/account/account-button";
import { ThreadRow } from "@/components/chat/thread-row";
import { UnsentInquiryRow } from "@/components/chat/unsent-inquiry-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { useChatSummary } from "@/hooks/chat/use-chat-summary";
import { useThreadList } from "@/hooks/chat/use-thread-list";

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, unsentInquiries } = useThreadList({ isBlocked: false });
  const { blockedConversationCount } = useChatSummary();
  const hasBlockedChats = blockedConversationCount > 0;
  const hasUnsentInquiries = unsentInquiries.length > 0;

  const header = (hasBlockedChats || hasUnsentInquiries) && (
    <ListGroup>
      {hasBlockedChats && (
        <ListRow
          icon="lock-outline"
          title={t("chat.blocked.title")}
          value={String(blockedConversationCount)}
          onPress={() => router.navigate("/chats/blocked")}
        />
      )}
      {unsentInquiries.map((inquiry) => (
        <UnsentInquiryRow key={inquiry.clientId} inquiry={inquiry} />
      ))}
    </ListGroup>
  );

  return (
    <Screen>
      <PageHeader title={t("common.tabs.chats")} actions={<AccountButton />} />
      <PagedList
        query={query}
        isGrouped
        header={header}
        renderItem={(conversation) => <ThreadRow conversation={conversation} />}
        emptyState={
          !hasUnsentInquiries && (
            <EmptyState
              illustration="frog"
              title={t("chat.empty.title")}
              message={t("chat.empty.message")}
              action={{ label: t("market.browse"), onPress: () => router.navigate("/") }}
            />
          )
        }
      />
    </Screen>
  );
}
