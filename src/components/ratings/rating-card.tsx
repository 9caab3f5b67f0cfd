import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SellerRating } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { IconDisc } from "@/components/ui/icon-disc";
import { Panel } from "@/components/ui/panel";
import { StarRating } from "@/components/ui/star-rating";
import { UserAvatar } from "@/components/users/user-avatar";
import { spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { openReportSheet } from "@/state/report";
import { formatCalendarDate } from "@/utils/format-date";

const AVATAR_SIZE = 36;

export function RatingCard({ rating }: { rating: SellerRating }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isLargeText = useIsLargeText();
  const { buyer } = rating;

  return (
    <Panel style={styles.card}>
      <View style={styles.header}>
        {buyer ? (
          <UserAvatar user={buyer} size={AVATAR_SIZE} />
        ) : (
          <IconDisc icon="account-off-outline" tone="neutral" size={AVATAR_SIZE} />
        )}
        <View accessible style={styles.author}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {buyer?.displayName ?? t("listings.user.deleted")}
          </AppText>
          <View style={!isLargeText && styles.starsAndDate}>
            <StarRating value={rating.stars} size={15} />
            <AppText variant="secondary">{formatCalendarDate(rating.createdAt)}</AppText>
          </View>
        </View>
        {buyer?.id !== account.id && (
          <IconButton
            icon="flag-outline"
            variant="ghost"
            label={t("ratings.report")}
            onPress={() => openReportSheet({ targetType: "rating", targetId: rating.id })}
            style={styles.reportButton}
          />
        )}
      </View>
      {!!rating.text && <AppText selectable>{rating.text}</AppText>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  author: { flex: 1 },
  starsAndDate: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  reportButton: { marginRight: -spacing.md },
});
