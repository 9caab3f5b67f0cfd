import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingDetail } from "@/api/generated";
import { ListingAttributes } from "@/components/listings/listing-attributes";
import { ListingStatistics } from "@/components/listings/listing-statistics";
import { ListingStatusNotice } from "@/components/listings/listing-status-notice";
import { ProtectionNotice } from "@/components/listings/protection-notice";
import { SellerCard } from "@/components/listings/seller-card";
import { ListingPedigreeSection } from "@/components/pedigree/listing-pedigree-section";
import { RatingPrompt } from "@/components/ratings/rating-prompt";
import { AppText } from "@/components/ui/app-text";
import { Columns } from "@/components/ui/columns";
import { FactTile } from "@/components/ui/fact-tile";
import { Section } from "@/components/ui/section";
import { formatBirthDate } from "@/utils/format-date";
import { formatSex } from "@/utils/sex";

/** The part of the detail screen that a feed card has no data for. */
export function ListingSections({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const { sex, birthDate, birthDatePrecision, protection, description } = listing;
  const isHatched = listing.reproductionMode === "egg_laying";

  return (
    <>
      <ListingStatusNotice listing={listing} />
      {!listing.isOwn && listing.status === "sold" && <RatingPrompt listingId={listing.id} />}
      {listing.isOwn && <ListingStatistics listingId={listing.id} />}
      {!!(sex || birthDate) && (
        <Columns>
          {!!sex && <FactTile label={t("listings.detail.sex")} value={formatSex(sex)} />}
          {!!birthDate && (
            <FactTile
              label={isHatched ? t("listings.detail.hatchDate") : t("listings.detail.birthDate")}
              value={formatBirthDate(birthDate, birthDatePrecision)}
            />
          )}
        </Columns>
      )}
      <SellerCard seller={listing.seller} />
      {protection && <ProtectionNotice protection={protection} />}
      {!!description && (
        <Section title={t("listings.detail.description")}>
          <AppText selectable>{description}</AppText>
        </Section>
      )}
      <ListingAttributes listing={listing} />
      <ListingPedigreeSection pedigree={listing.pedigree} />
    </>
  );
}
