import { useTranslation } from "react-i18next";

import type { ListingDetail } from "@/api/generated";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Sheet } from "@/components/ui/sheet";
import { useGoBack } from "@/hooks/use-go-back";
import { getListingIllustration } from "@/utils/listing";

/** The last step of the sell sheet, for the seller of the sold `listing`. */
export function SaleConfirmation({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const outcome = listing.ownerDetails?.buyerId ? "withBuyer" : "elsewhere";

  return (
    <Sheet
      title={t("listings.statuses.sold")}
      footer={<Button label={t("common.done")} onPress={goBack} />}
    >
      <EmptyState
        illustration={getListingIllustration(listing)}
        title={t("sales.confirmation.title")}
        message={t(`sales.confirmation.${outcome}`, { title: listing.title })}
      />
    </Sheet>
  );
}
