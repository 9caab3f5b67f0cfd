import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getOwnListingsSummaryOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Notice } from "@/components/ui/notice";

/** Renders nothing while the seller's tier has room for another listing. */
export function QuotaNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data: summary } = useQuery(getOwnListingsSummaryOptions());
  if (!summary?.quotaLimit || summary.quotaUsed < summary.quotaLimit) return null;

  return (
    <Notice
      tone="accent"
      icon="tag-multiple-outline"
      title={t("billing.upgrade.listings.title")}
      message={t("listingEditor.quotaMessage", { limit: summary.quotaLimit })}
      action={{
        label: t("billing.upgrade.compare"),
        onPress: () => router.navigate("/account/subscription"),
      }}
    />
  );
}
