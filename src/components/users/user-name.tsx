import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { UserSummary } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { TierBadge } from "@/components/ui/tier-badge";
import { VerifiedSeal } from "@/components/ui/verified-seal";
import { spacing, type TextVariant } from "@/constants/theme";

type UserNameProps = { user: UserSummary; variant?: TextVariant; hasTierBadge?: boolean };

/** The display name with the verified seal and the tier badge. */
export function UserName({
  user,
  variant = "bodyStrong",
  hasTierBadge = true,
}: UserNameProps): ReactElement {
  const { t } = useTranslation();

  if (user.isDeleted) {
    return (
      <AppText variant={variant} color="textSecondary" numberOfLines={1} style={styles.name}>
        {t("listings.user.deleted")}
      </AppText>
    );
  }

  return (
    <View style={styles.row}>
      <AppText variant={variant} numberOfLines={1} style={styles.name}>
        {user.displayName}
      </AppText>
      {user.verified && <VerifiedSeal />}
      {hasTierBadge && <TierBadge tier={user.tier} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: spacing.xs },
  name: { flexShrink: 1 },
});
