import type { TFunction } from "i18next";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Protection } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { spacing } from "@/constants/theme";
import { formatCalendarDate } from "@/utils/format-date";

function getLevelNoticeProps(protection: Protection, t: TFunction): ComponentProps<typeof Notice> {
  const { level, euAnnex, legalStatusCheckedOn, tradeProhibitionBasis } = protection;

  switch (level) {
    case "unprotected":
      return {
        tone: "neutral",
        title: t("listings.protection.unprotected.title"),
        message: legalStatusCheckedOn
          ? t("listings.protection.unprotected.message", {
              date: formatCalendarDate(legalStatusCheckedOn),
            })
          : undefined,
      };
    case "unchecked":
      return {
        tone: "accent",
        icon: "help-circle-outline",
        title: t("listings.protection.unchecked.title"),
        message: t("listings.protection.unchecked.message"),
      };
    case "proof_required":
    case "certificate_required": {
      const registration = protection.isRegistrationRequired
        ? t("listings.protection.registrationRequired")
        : t("listings.protection.registrationExempt");
      return {
        tone: "info",
        icon: "file-certificate-outline",
        title:
          euAnnex === "A" || euAnnex === "B"
            ? t("listings.protection.annexTitle", { annex: euAnnex })
            : t("listings.protection.nationalTitle"),
        message: `${t(`listings.protection.${level}`)}, ${registration}`,
      };
    }
    case "trade_prohibited":
      return {
        tone: "danger",
        icon: "cancel",
        title: t("listings.protection.tradeProhibited.title"),
        message: tradeProhibitionBasis
          ? t(`listings.protection.tradeProhibited.${tradeProhibitionBasis}`)
          : undefined,
      };
  }
}

/** What the law asks of sellers and keepers of a species, worded as guidance. */
export function ProtectionNotice({ protection }: { protection: Protection }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.notices}>
      <Notice {...getLevelNoticeProps(protection, t)} />
      {protection.isDangerous && (
        <Notice
          tone="accent"
          icon="alert-outline"
          title={t("listings.protection.dangerous.title")}
          message={t("listings.protection.dangerous.message")}
        />
      )}
      <AppText variant="small" style={styles.disclaimer}>
        {t("listings.protection.disclaimer")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
  disclaimer: { paddingHorizontal: spacing.xs },
});
