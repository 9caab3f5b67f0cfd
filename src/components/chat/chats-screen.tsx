import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { flattenPages } from "@/api/pagination";
import { AccountButton } from "@/components/account/account-button";
import { ThreadRow } from "@/components/chat/thread-row";
import { UnsentInquiryRow } from "@/components/chat/unsent-inquiry-row";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { spacing } from "@/constants/theme";
import { useChatSummary } from "@/hooks/chat/use-chat-summary";
import { useThreadList } from "@/hooks/chat/use-thread-list";

/** Fewer threads fit on one screen and need no filter. */
const MIN_FILTERABLE_THREAD_COUNT = 7;

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const { query, unsentInquiries } = useThreadList({ isUnreadOnly });
  const { blockedConversationCount } = useChatSummary();
  const hasBlockedChats = blockedConversationCount > 0;
  const hasUnsentInquiries = unsentInquiries.length > 0;
  const hasFilter = isUnreadOnly || flattenPages(query.data).length >= MIN_FILTERABLE_THREAD_COUNT;
  const showAllThreads = () => setIsUnreadOnly(false);

  const header = !isUnreadOnly && (hasBlockedChats || hasUnsentInquiries) && (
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
      {hasFilter && (
        <ChipRow isWrapping style={styles.filter}>
          <Chip
            role="tab"
            label={t("chat.filter.all")}
            isSelected={!isUnreadOnly}
            onPress={showAllThreads}
          />
          <Chip
            role="tab"
            label={t("chat.filter.unread")}
            isSelected={isUnreadOnly}
            onPress={() => setIsUnreadOnly(true)}
          />
        </ChipRow>
      )}
      <PagedList
        // The key returns the list to its top.
        key={String(isUnreadOnly)}
        query={query}
        isGrouped
        header={header}
        renderItem={(conversation) => <ThreadRow conversation={conversation} />}
        emptyState={
          isUnreadOnly ? (
            <EmptyState
              illustration="gecko"
              title={t("chat.filter.empty.title")}
              message={t("chat.filter.empty.message")}
              action={{ label: t("chat.filter.empty.action"), onPress: showAllThreads }}
            />
          ) : (
            !hasUnsentInquiries && (
              <EmptyState
                illustration="frog"
                title={t("chat.empty.title")}
                message={t("chat.empty.message")}
                action={{ label: t("market.browse"), onPress: () => router.navigate("/") }}
              />
            )
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
