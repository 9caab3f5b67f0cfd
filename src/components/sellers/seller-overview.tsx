import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SellerProfile } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Columns } from "@/components/ui/columns";
import { FactTile } from "@/components/ui/fact-tile";
import { Notice } from "@/components/ui/notice";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { TierBadge } from "@/components/ui/tier-badge";
import { UserAvatar } from "@/components/users/user-avatar";
import { spacing } from "@/constants/theme";
import { formatShortMonth } from "@/utils/format-date";
import { formatRating } from "@/utils/format-number";

/** A longer name would break inside its words in the large type. */
const MAX_LARGE_NAME_LENGTH = 18;

export function SellerOverview({ seller }: { seller: SellerProfile }): ReactElement {
  const { t } = useTranslation();
  const { ratingAvg, createdAt } = seller;
  const rating =
    ratingAvg === null
      ? t("listings.user.unrated")
      : t("sellers.average", { value: formatRating(ratingAvg) });

  return (
    <>
      <View style={styles.identity}>
        <UserAvatar user={seller} size={76} />
        <View style={styles.name}>
          <AppText
            role="heading"
            variant={seller.displayName.length > MAX_LARGE_NAME_LENGTH ? "title" : "detailTitle"}
          >
            {seller.displayName}
          </AppText>
          <View style={styles.badges}>
            {seller.verified && (
              <Pill tone="success" icon="check-decagram" label={t("sellers.verified")} />
            )}
            <Pill tone="neutral" label={t(`sellers.types.${seller.sellerType}`)} />
            <TierBadge tier={seller.tier} />
          </View>
        </View>
      </View>
      {!!seller.bio && <AppText selectable>{seller.bio}</AppText>}
      <Columns>
        <FactTile label={t("sellers.rating")} value={rating} />
        <FactTile
          label={t("sellers.memberSince")}
          value={`${formatShortMonth(createdAt)} ${new Date(createdAt).getFullYear()}`}
        />
      </Columns>
      {seller.vacation && (
        <Notice
          tone="accent"
          icon="palm-tree"
          title={t("sellers.vacation.title")}
          message={t("sellers.vacation.message")}
        />
      )}
      {!!seller.imprint && (
        <Panel style={styles.imprint}>
          <AppText role="heading" variant="caption">
            {t("sellers.imprint")}
          </AppText>
          <AppText selectable variant="secondary" color="text">
            {seller.imprint}
          </AppText>
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  name: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  imprint: { gap: spacing.xs, padding: spacing.rowInset },
});
