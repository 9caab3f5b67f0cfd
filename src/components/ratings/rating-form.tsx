import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Purchase } from "@/api/generated";
import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { ListingRow } from "@/components/listings/listing-row";
import { StarsField } from "@/components/ratings/stars-field";
import { Panel } from "@/components/ui/panel";
import { MAX_RATING_TEXT_LENGTH, useRatingForm } from "@/hooks/ratings/use-rating-form";

export function RatingForm({
  purchase: { listing, seller },
}: {
  purchase: Purchase;
}): ReactElement {
  const { t } = useTranslation();
  const form = useRatingForm(listing.id);

  return (
    <FormSheet form={form} title={t("ratings.form.title")} submitLabel={t("ratings.form.submit")}>
      <Panel isPadded={false}>
        <ListingRow listing={listing} photoId={listing.coverPhotoId} />
      </Panel>
      <StarsField name="stars" seller={seller} />
      <TextField
        name="text"
        label={t("ratings.form.text")}
        placeholder={t("ratings.form.placeholder")}
        hint={t("ratings.form.hint")}
        multiline
        maxLength={MAX_RATING_TEXT_LENGTH}
      />
    </FormSheet>
  );
}
