import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPurchaseOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Button } from "@/components/ui/button";

/** Renders nothing unless the user bought the listing and can still rate the purchase. */
export function RatingPrompt({ listingId }: { listingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: purchase } = useQuery(getPurchaseOptions({ path: { listing_id: listingId } }));
  if (!purchase?.canRate) return null;

  return (
    <Button
      isCompact
      variant="secondary"
      icon="star-outline"
      label={t("ratings.form.title")}
      onPress={() => router.navigate({ pathname: "/sheets/rate-purchase", params: { listingId } })}
    />
  );
}
