import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PostSummary } from "@/api/generated";
import { PostBody } from "@/components/community/post-body";
import { PostMenuButton } from "@/components/community/post-menu-button";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { TextButton } from "@/components/ui/text-button";
import { UserAvatar } from "@/components/users/user-avatar";
import { UserName } from "@/components/users/user-name";
import { sizes, spacing } from "@/constants/theme";
import { openThread, openUserPage } from "@/hooks/community/community-routes";
import { useNow } from "@/hooks/use-now";
import { formatPostTime, formatReplyCount } from "@/utils/community";

type PostCardProps = {
  post: PostSummary;
  /** Shortens the text, and links to the thread. */
  isPreview?: boolean;
  onHidden?: () => void;
};

/** The first post of a thread. */
export function PostCard({ post, isPreview = false, onHidden }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { author, replyCount } = post;
  const hasReplies = replyCount.value > 0;

  return (
    <Panel role="article" isPadded={false} style={styles.card}>
      {author ? (
        <View style={styles.header}>
          <AppPressable onPress={() => openUserPage(author.id)} style={styles.author}>
            <UserAvatar user={author} size={40} />
            <View style={styles.names}>
              <UserName user={author} />
              <AppText variant="secondary">{formatPostTime(post, now)}</AppText>
            </View>
          </AppPressable>
          <PostMenuButton post={post} onHidden={onHidden} />
        </View>
      ) : (
        <AppText isItalic color="textSecondary" style={styles.placeholder}>
          {post.status === "removed" ? t("community.post.removed") : t("community.post.deleted")}
        </AppText>
      )}
      <PostBody post={post} onTextPress={isPreview ? () => openThread(post.id) : undefined} />
      {isPreview && (
        <TextButton
          icon="comment-outline"
          label={hasReplies ? formatReplyCount(replyCount) : t("community.thread.reply")}
          onPress={() => openThread(post.id, hasReplies ? undefined : "composer")}
          style={styles.action}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.rowInset, paddingTop: spacing.md },
  header: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  author: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  names: { flex: 1 },
  placeholder: { marginTop: spacing.xs },
  action: { alignSelf: "flex-start", marginTop: -spacing.xs, marginBottom: -spacing.md },
});
