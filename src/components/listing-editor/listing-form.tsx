import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccessoryCategory, ListingKind } from "@/api/generated";
import { ChipsField } from "@/components/form/chips-field";
import { FormScreen } from "@/components/form/form-screen";
import { FormSection } from "@/components/form/form-section";
import { PostcodeField } from "@/components/form/postcode-field";
import { SegmentedField } from "@/components/form/segmented-field";
import { SwitchField } from "@/components/form/switch-field";
import { TextField } from "@/components/form/text-field";
import { PhotosField } from "@/components/media/photos-field";
import { TextButton } from "@/components/ui/text-button";
import { MAX_BAR_FONT_SCALE } from "@/constants/theme";
import { showUpgradePrompt } from "@/hooks/billing/upgrade-prompt";
import { MAX_DESCRIPTION_LENGTH } from "@/hooks/listing-editor/listing-schemas";
import { useListingForm, type ListingFormSource } from "@/hooks/listing-editor/use-listing-form";
import { useAccount } from "@/hooks/use-account";

import { AnimalSection } from "./animal-section";
import { LinkedAnimalField } from "./linked-animal-field";
import { QuotaNotice } from "./quota-notice";

/** Edits `listing`, or creates a listing without it. */
export function ListingForm({ listing, animal }: ListingFormSource): ReactElement {
  const { t } = useTranslation();
  const { limits } = useAccount();
  const { form, savedListing, isDraft, protection, saveDraft } = useListingForm({
    listing,
    animal,
  });
  const { kind } = form.values;
  const editTitle = isDraft ? t("listingEditor.draftTitle") : t("listingEditor.editTitle");

  return (
    <FormScreen
      form={form}
      title={listing ? editTitle : t("listingEditor.newTitle")}
      backIcon="close"
      submitLabel={isDraft ? t("listingEditor.publish") : t("form.save")}
      actions={
        isDraft && (
          <TextButton
            label={t("listingEditor.saveDraft")}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            disabled={form.isSubmitting || (!listing && !animal && !form.dirty)}
            onPress={saveDraft}
          />
        )
      }
    >
      {isDraft && <QuotaNotice />}
      <FormSection>
        <SegmentedField
          name="kind"
          label={t("listingEditor.kind")}
          options={Object.values(ListingKind).map((value) => ({
            value,
            label: t(`listingEditor.${value}.kind`),
          }))}
        />
        {kind === "animal" && <LinkedAnimalField savedListing={savedListing} />}
        <PhotosField
          name="photos"
          purpose="listing"
          label={t("media.photos")}
          hint={t("listingEditor.photosHint")}
          limit={limits.photosPerListing}
          onLimitReached={() => showUpgradePrompt("photos")}
        />
        <TextField
          name="title"
          label={t("listingEditor.title")}
          placeholder={t(`listingEditor.${kind}.titlePlaceholder`)}
        />
      </FormSection>
      {kind === "animal" ? (
        <AnimalSection protection={protection} />
      ) : (
        <ChipsField
          name="accessoryCategory"
          label={t("listingEditor.accessory.category")}
          options={Object.values(AccessoryCategory).map((value) => ({
            value,
            label: t(`listings.accessoryCategories.${value}`),
          }))}
        />
      )}
      <FormSection title={t("listingEditor.offerSection")}>
        <TextField
          name="price"
          label={t("listingEditor.price")}
          hint={t("listingEditor.priceHint")}
          inputMode="decimal"
          suffix="€"
          isFigure
        />
        <SwitchField name="isNegotiable" label={t("listingEditor.negotiable")} />
        <PostcodeField hint={t("listingEditor.postcodeHint")} />
        <TextField
          name="description"
          label={t("listingEditor.description")}
          placeholder={t(`listingEditor.${kind}.descriptionPlaceholder`)}
          maxLength={MAX_DESCRIPTION_LENGTH}
          multiline
        />
      </FormSection>
    </FormScreen>
  );
}
