import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, StyleSheet } from "react-native";

import { fetchNextPage } from "@/api/pagination";
import { MessageItem } from "@/components/chat/message-item";
import { MessageSkeleton } from "@/components/chat/message-skeleton";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { QueryFallback } from "@/components/ui/query-fallback";
import { ScrollContent } from "@/components/ui/scroll-content";
import { spacing } from "@/constants/theme";
import type { MessageRow } from "@/hooks/chat/message-rows";
import type { Thread } from "@/hooks/chat/thread";
import { useMessages } from "@/hooks/chat/use-messages";
import { useTheme } from "@/hooks/use-theme";
import { getListingIllustration } from "@/utils/listing";
import { getUserName } from "@/utils/user-name";

/** A new message moves the list only while the user is this close to the newest one. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageList({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { rows, query } = useMessages(thread);
  const listRef = useRef<FlatList<MessageRow>>(null);
  const partnerName = getUserName(thread.partner);
  const isIncomplete = query.isFetchNextPageError || query.isLoadingError;

  const newestPendingKey = rows[0]?.status === "pending" ? rows[0].key : null;
  useEffect(() => {
    if (newestPendingKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestPendingKey]);

  function loadOlderMessages(): void {
    void (query.isLoadingError ? query.refetch() : fetchNextPage(query));
  }

  if (rows.length === 0) {
    return (
      <ScrollContent>
        {thread.id ? (
          <QueryFallback query={query} skeleton={<MessageSkeleton />} />
        ) : (
          <EmptyState
            isCompact
            illustration={getListingIllustration(thread.listing)}
            title={t("chat.newThread.title")}
            message={t("chat.newThread.message", { name: partnerName })}
          />
        )}
      </ScrollContent>
    );
  }

  // FlashList has no `inverted`, which keeps the newest message in view as the keyboard opens.
  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label={t("chat.messages")}
      data={rows}
      renderItem={({ item }) => <MessageItem row={item} partnerName={partnerName} />}
      initialNumToRender={15}
      ListFooterComponent={
        <>
          {(query.isFetchingNextPage || query.isLoading) && (
            <ActivityIndicator
              aria-label={t("ui.loading")}
              color={colors.textSecondary}
              style={styles.spinner}
            />
          )}
          {isIncomplete && !query.isFetching && (
            <Notice
              tone="neutral"
              message={t("chat.olderMessagesFailed")}
              action={{ label: t("ui.retry"), onPress: loadOlderMessages }}
            />
          )}
        </>
      }
      onEndReached={query.hasNextPage && !isIncomplete ? loadOlderMessages : undefined}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  spinner: { padding: spacing.lg },
});
