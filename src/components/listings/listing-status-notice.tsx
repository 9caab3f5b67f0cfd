import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingDetail } from "@/api/generated";
import { Notice } from "@/components/ui/notice";

const STATUS_APPEARANCES = {
  draft: { tone: "neutral", icon: "pencil-outline" },
  paused: { tone: "accent", icon: "pause-circle-outline" },
  sold: { tone: "success", icon: "check-circle-outline" },
  removed: { tone: "danger", icon: "cancel" },
} as const;

/** Renders nothing for an active listing that is not reserved. */
export function ListingStatusNotice({ listing }: { listing: ListingDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { status, isReserved, ownerDetails } = listing;

  if (status === "active") {
    if (!isReserved) return null;
    return (
      <Notice
        icon="bookmark-outline"
        title={t("listings.reserved")}
        message={t("listings.statusNotice.reserved")}
      />
    );
  }

  const message =
    status === "paused"
      ? t(`listings.statusNotice.paused.${ownerDetails?.pauseReason ?? "manual"}`)
      : t(`listings.statusNotice.${status}`);
  const hasHandover = status === "sold" && listing.isOwn && !!listing.animalId;
  const openHandover = () => router.navigate(`/listings/${listing.id}/handover`);
  return (
    <Notice
      {...STATUS_APPEARANCES[status]}
      title={t(`listings.statuses.${status}`)}
      message={message}
      action={
        hasHandover ? { label: t("transfers.handover.open"), onPress: openHandover } : undefined
      }
    />
  );
}
