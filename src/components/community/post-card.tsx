import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PostSummary, UserSummary } from "@/api/generated";
import { PostPhotos } from "@/components/community/post-photos";
import { QuotedReply } from "@/components/community/quoted-reply";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import type { ButtonAction } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Panel } from "@/components/ui/panel";
import { TextButton } from "@/components/ui/text-button";
import { UserAvatar } from "@/components/users/user-avatar";
import { UserName } from "@/components/users/user-name";
import { sizes, spacing } from "@/constants/theme";
import { openUserPage } from "@/hooks/community/community-routes";
import { usePostMenu } from "@/hooks/community/use-post-menu";
import { useNow } from "@/hooks/use-now";
import { useTheme } from "@/hooks/use-theme";
import { formatRelativeTime } from "@/utils/format-date";

const PREVIEW_LINE_COUNT = 5;

type PostCardProps = {
  post: PostSummary;
  action?: ButtonAction;
  isHighlighted?: boolean;
  /** Shortens the text and makes it pressable. */
  onTextPress?: () => void;
  onDeleted?: () => void;
};

export function PostCard({
  post,
  action,
  isHighlighted = false,
  onTextPress,
  onDeleted,
}: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const text = onTextPress ? (
    <AppPressable hitSlop={spacing.md} onPress={onTextPress}>
      <AppText numberOfLines={PREVIEW_LINE_COUNT}>{post.text}</AppText>
    </AppPressable>
  ) : (
    <AppText selectable>{post.text}</AppText>
  );

  return (
    <Panel
      role="article"
      aria-label={isHighlighted ? t("community.thread.highlighted") : undefined}
      isPadded={false}
      style={[
        styles.card,
        action && styles.cardWithAction,
        isHighlighted && { backgroundColor: colors.accentBackground, borderColor: colors.accent },
      ]}
    >
      {post.author ? (
        <PostHeader post={post} author={post.author} onDeleted={onDeleted} />
      ) : (
        <AppText isItalic color="textSecondary" style={styles.placeholder}>
          {post.status === "removed" ? t("community.post.removed") : t("community.post.deleted")}
        </AppText>
      )}
      {post.quote && <QuotedReply authorName={post.quote.authorName} text={post.quote.excerpt} />}
      {post.text !== "" && text}
      {post.photoIds.length > 0 && <PostPhotos photoIds={post.photoIds} />}
      {action && <TextButton {...action} style={styles.action} />}
    </Panel>
  );
}

type PostHeaderProps = Pick<PostCardProps, "post" | "onDeleted"> & { author: UserSummary };

function PostHeader({ post, author, onDeleted }: PostHeaderProps): ReactElement {
  const { t } = useTranslation();
  const showMenu = usePostMenu(post, onDeleted);
  const time = formatRelativeTime(post.createdAt, useNow());

  return (
    <View style={styles.header}>
      <AppPressable onPress={() => openUserPage(author.id)} style={styles.author}>
        <UserAvatar user={author} size={post.parentId ? 32 : 40} />
        <View style={styles.names}>
          <UserName user={author} />
          <AppText variant="secondary">
            {post.isEdited ? t("community.post.edited", { time }) : time}
          </AppText>
        </View>
      </AppPressable>
      <IconButton
        icon="dots-horizontal"
        variant="ghost"
        label={t("common.more")}
        onPress={showMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.rowInset,
    paddingTop: spacing.md,
    paddingBottom: spacing.rowInset,
  },
  cardWithAction: { paddingBottom: spacing.xs },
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
  action: { alignSelf: "flex-start", marginTop: -spacing.xs },
});
