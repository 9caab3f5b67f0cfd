import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SellerProfile } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { StarRating } from "@/components/ui/star-rating";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { formatDecimal, formatRating } from "@/utils/format-number";

/** Renders nothing for a seller without ratings. */
export function RatingDistribution({ seller }: { seller: SellerProfile }): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { ratingAvg, ratingCount, ratingDistribution } = seller;
  if (ratingAvg === null) return null;

  return (
    <Section footnote={t("ratings.authenticity")}>
      <Panel style={!isLargeText && styles.columns}>
        <View accessible style={styles.average}>
          <AppText aria-hidden variant="pageTitle">
            {formatRating(ratingAvg)}
          </AppText>
          <StarRating value={ratingAvg} />
          <AppText variant="secondary">{t("ratings.count", { count: ratingCount })}</AppText>
        </View>
        <View style={styles.bars}>
          {ratingDistribution.map(({ stars, count }) => (
            <View key={stars} style={styles.barRow}>
              <AppText aria-hidden variant="figureSmall">
                {stars}
              </AppText>
              <ProgressBar
                progress={count / ratingCount}
                label={`${t("ui.stars", { count: stars })}, ${t("ratings.count", { count })}`}
                style={styles.bar}
              />
              <AppText aria-hidden variant="secondary" style={styles.count}>
                {formatDecimal(count)}
              </AppText>
            </View>
          ))}
        </View>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "center", gap: spacing.xl },
  average: { alignItems: "center", gap: spacing.xs },
  bars: { flexGrow: 1, gap: 2 },
  barRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bar: { flex: 1 },
  count: { minWidth: spacing.xl, textAlign: "right" },
});
