import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PostSummary } from "@/api/generated";
import { PostBody } from "@/components/community/post-body";
import { PostMenuButton } from "@/components/community/post-menu-button";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { UserAvatar } from "@/components/users/user-avatar";
import { UserName } from "@/components/users/user-name";
import { sizes, spacing } from "@/constants/theme";
import { openUserPage } from "@/hooks/community/community-routes";
import { useNow } from "@/hooks/use-now";
import { useTheme } from "@/hooks/use-theme";
import { formatPostTime } from "@/utils/community";

const AVATAR_SIZE = 28;

type ReplyRowProps = {
  reply: PostSummary;
  isHighlighted: boolean;
  /** Omitted in a closed thread. */
  onQuote?: () => void;
  onHidden: () => void;
};

export function ReplyRow({ reply, isHighlighted, onQuote, onHidden }: ReplyRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useNow();
  const { author } = reply;

  return (
    <View
      role="article"
      aria-label={isHighlighted ? t("community.thread.highlighted") : undefined}
      // Fainter than `accentBackground`, on which an avatar would vanish.
      style={[styles.row, isHighlighted && { backgroundColor: `${colors.accent}1A` }]}
    >
      {author && (
        <View style={styles.header}>
          <AppPressable onPress={() => openUserPage(author.id)} style={styles.author}>
            <UserAvatar user={author} size={AVATAR_SIZE} />
            <UserName user={author} />
          </AppPressable>
          <PostMenuButton post={reply} onHidden={onHidden} />
        </View>
      )}
      <View style={styles.body}>
        <PostBody post={reply} />
        <View style={styles.footer}>
          <AppText variant="secondary">{formatPostTime(reply, now)}</AppText>
          {onQuote && (
            <AppPressable onPress={onQuote} style={styles.quoteButton}>
              <AppText variant="secondaryStrong" color="accentText">
                {t("community.thread.reply")}
              </AppText>
            </AppPressable>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.rowInset, paddingTop: spacing.xs },
  header: { flexDirection: "row", marginRight: -spacing.sm },
  author: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  body: { gap: spacing.sm, marginTop: -spacing.xs, marginLeft: AVATAR_SIZE + spacing.md },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: spacing.lg,
    marginTop: -spacing.md,
  },
  quoteButton: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
