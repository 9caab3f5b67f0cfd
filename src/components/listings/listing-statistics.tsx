import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getListingStatisticsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Notice } from "@/components/ui/notice";
import { joinDetails } from "@/utils/join-text";

/** For the seller. Renders nothing until someone has shown interest. */
export function ListingStatistics({ listingId }: { listingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useQuery(getListingStatisticsOptions({ path: { listing_id: listingId } }));
  if (!data?.favoriteCount && !data?.conversationCount) return null;

  const titleParts = [
    data.conversationCount > 0 &&
      t("listings.statistics.inquiries", { count: data.conversationCount }),
    data.favoriteCount > 0 && t("listings.statistics.favorites", { count: data.favoriteCount }),
  ];
  return (
    <Notice
      tone="accent"
      icon="chart-line"
      title={joinDetails(...titleParts)}
      message={t("listings.statistics.hint")}
    />
  );
}
