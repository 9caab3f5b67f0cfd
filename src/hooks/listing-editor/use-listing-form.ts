import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { publishListing, type Account, type ListingDetail, type Protection } from "@/api/generated";
import { refreshListingQueries } from "@/hooks/my-listings/listing-cache";
import { sendWithPrompts } from "@/hooks/my-listings/listing-prompts";
import { useAccount } from "@/hooks/use-account";
import { useFocusGuard } from "@/hooks/use-focus-guard";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";
import type { OwnAnimal } from "@/utils/animal";
import { validateValues } from "@/utils/validation";

import { applyAnimal } from "./animal-values";
import {
  convertToFormValues,
  convertToRequestBody,
  createEmptyFormValues,
  LISTING_FIELD_ALIASES,
  type ListingFormValues,
} from "./listing-form-values";
import { draftSchema, listingSchema } from "./listing-schemas";
import { useListingProtection } from "./use-listing-protection";
import { useSaveListing } from "./use-save-listing";

export type ListingFormSource = {
  /** The listing to edit. Without it, the form creates one. */
  listing?: ListingDetail;
  /** The profile that prefills a new listing. */
  animal?: OwnAnimal;
};

function createInitialValues(
  { listing, animal }: ListingFormSource,
  { postcode, limits }: Account,
): ListingFormValues {
  if (listing) return convertToFormValues(listing);
  const values = createEmptyFormValues(postcode);
  return animal ? applyAnimal(values, { animal, photoLimit: limits.photosPerListing }) : values;
}

type ListingFormResult = {
  form: Form<ListingFormValues>;
  savedListing: ListingDetail | undefined;
  isDraft: boolean;
  protection: Protection | null;
  saveDraft: () => Promise<void>;
};

export function useListingForm({ listing, animal }: ListingFormSource): ListingFormResult {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const replaceRoute = useFocusGuard(router.replace);
  const account = useAccount();
  const { dialogs } = useServices();
  const { savedListing, saveListing } = useSaveListing(listing);
  const isDraft = !listing || listing.status === "draft";

  async function publishDraft(values: ListingFormValues): Promise<void> {
    const { id } = await saveListing(convertToRequestBody(values));
    const response = await sendWithPrompts(dialogs, () =>
      publishListing({ path: { listing_id: id } }),
    );
    if (!response) {
      showToast(t("listingEditor.keptAsDraft"), "info");
      return;
    }
    void refreshListingQueries(response.data);
    replaceRoute({ pathname: "/listings/[id]/published", params: { id } });
  }

  async function saveAndClose(values: ListingFormValues): Promise<boolean> {
    const result = await sendWithPrompts(dialogs, () => saveListing(convertToRequestBody(values)));
    if (!result) return false;
    showToast(t(result.status === "draft" ? "listingEditor.draftSaved" : "listingEditor.saved"));
    goBack();
    return true;
  }

  const form = useForm({
    initialValues: createInitialValues({ listing, animal }, account),
    schema: listingSchema,
    fieldAliases: LISTING_FIELD_ALIASES,
    onSubmit: isDraft ? publishDraft : saveAndClose,
  });

  async function validateAndSaveDraft(): Promise<boolean> {
    const { values, errors } = validateValues(draftSchema, form.values);
    const invalidFields = Object.keys(errors);
    if (invalidFields.length === 0) return saveAndClose(values);
    invalidFields.forEach((name) => void form.setFieldTouched(name));
    showToast(t("form.checkFields"), "danger");
    return false;
  }

  const protection = useListingProtection(form.values);

  return {
    form,
    savedListing,
    isDraft,
    protection,
    saveDraft: () => form.runAction(validateAndSaveDraft),
  };
}
