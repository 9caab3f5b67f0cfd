import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { isNotFoundError } from "@/api/errors";
import { Composer } from "@/components/chat/composer";
import { ConversationHeader } from "@/components/chat/conversation-header";
import { MessageList } from "@/components/chat/message-list";
import { MessageSkeleton } from "@/components/chat/message-skeleton";
import { PinnedListing } from "@/components/chat/pinned-listing";
import { RatingPrompt } from "@/components/ratings/rating-prompt";
import { KeyboardAvoidingContent } from "@/components/ui/keyboard-avoiding-content";
import { NotFoundState } from "@/components/ui/not-found-state";
import { Notice } from "@/components/ui/notice";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";
import { getThreadKey, type Thread } from "@/hooks/chat/thread";
import { useActiveConversation } from "@/hooks/chat/use-active-conversation";
import { useThread, type ThreadParams } from "@/hooks/chat/use-thread";

export function ConversationScreen(params: ThreadParams): ReactElement {
  const { t } = useTranslation();
  const query = useThread(params);

  if (query.data && !isNotFoundError(query.error)) {
    return <Conversation key={getThreadKey(query.data)} thread={query.data} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t("chat.fallbackTitle")} />
      <ScrollContent>
        <QueryFallback
          query={query}
          skeleton={
            <>
              <Skeleton height={66} radius={radii.panel} />
              <MessageSkeleton />
            </>
          }
          notFound={
            <NotFoundState title={t("chat.notFound.title")} message={t("chat.notFound.message")} />
          }
        />
      </ScrollContent>
    </Screen>
  );
}

function Conversation({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  useActiveConversation(thread.id);
  // Above the keyboard of a small phone, the notices would leave no room for messages.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // Apart from its seller, only its buyer can view a sold listing.
  const isSeller = thread.partner.id === thread.buyerId;
  const isPurchase = !isSeller && thread.listing.status === "sold" && thread.listing.isViewable;

  return (
    <Screen>
      <KeyboardAvoidingContent>
        <ConversationHeader thread={thread} />
        <View style={styles.pinned}>
          <PinnedListing listing={thread.listing} />
          {isPurchase && !isKeyboardVisible && <RatingPrompt listingId={thread.listing.id} />}
          {thread.isPartnerOnVacation && !thread.restriction && !isKeyboardVisible && (
            <Notice
              icon="palm-tree"
              message={t("chat.vacation", { name: thread.partner.displayName })}
            />
          )}
        </View>
        <MessageList thread={thread} />
        <Composer thread={thread} />
      </KeyboardAvoidingContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
