import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { UserSummary } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { spacing } from "@/constants/theme";
import { formatDecimal, formatRating } from "@/utils/format-number";

type UserRatingLineProps = { user: UserSummary; maxFontSizeMultiplier?: number };

/** "4,9 (38) · dabei seit 2024", with "Neu" in place of a missing rating. */
export function UserRatingLine({ user, ...textProps }: UserRatingLineProps): ReactElement {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount } = user;
  const average = ratingAvg === null ? null : formatRating(ratingAvg);
  const rating = average
    ? `${average} (${formatDecimal(ratingCount)})`
    : t("listings.user.unrated");
  const ratingLabel = average
    ? t("listings.user.rating", { value: average, count: ratingCount })
    : rating;
  const memberSince = t("listings.user.memberSince", {
    year: new Date(user.createdAt).getFullYear(),
  });

  return (
    <View accessible aria-label={`${ratingLabel}, ${memberSince}`} style={styles.row}>
      <Icon name={average ? "star" : "star-outline"} size={15} color="accentText" />
      <AppText variant="secondary" {...textProps} style={styles.text}>
        {rating} · {memberSince}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
