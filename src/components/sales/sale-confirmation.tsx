import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingDetail } from "@/api/generated";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useGoBack } from "@/hooks/use-go-back";
import { getListingIllustration } from "@/utils/listing";

/** The last step of the sell sheet, for the seller of the sold `listing`. */
export function SaleConfirmation({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const outcome = listing.ownerDetails?.buyerId ? "withBuyer" : "elsewhere";
  const openHandover = () => router.replace(`/listings/${listing.id}/handover`);
  const footer = listing.animalId ? (
    <>
      <Button label={t("transfers.sale.continue")} onPress={openHandover} />
      <Button variant="ghost" label={t("transfers.sale.later")} onPress={goBack} />
    </>
  ) : (
    <Button label={t("common.done")} onPress={goBack} />
  );

  return (
    <Sheet title={t("listings.statuses.sold")} footer={footer}>
      <EmptyState
        illustration={getListingIllustration(listing)}
        title={t("sales.confirmation.title")}
        message={t(`sales.confirmation.${outcome}`, { title: listing.title })}
      />
      {!!listing.animalId && (
        <ListGroup>
          <ListRow
            icon="file-certificate-outline"
            title={t("proofs.create")}
            subtitle={t("transfers.sale.proofDetail")}
            onPress={openHandover}
          />
          {outcome === "withBuyer" && (
            <ListRow
              icon="swap-horizontal"
              title={t("transfers.handover.transferTitle")}
              subtitle={t("transfers.sale.transferDetail")}
              onPress={openHandover}
            />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}
