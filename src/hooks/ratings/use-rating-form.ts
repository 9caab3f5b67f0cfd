import Joi from "joi";
import { useTranslation } from "react-i18next";

import { ratePurchase } from "@/api/generated";
import { invalidateOperations } from "@/api/query-client";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";
import { createOptionalTextSchema } from "@/utils/validation";

export const MAX_RATING_TEXT_LENGTH = 1000;

const schema = Joi.object({
  stars: Joi.number().min(1).messages({ "number.min": "ratings.form.starsRequired" }),
  text: createOptionalTextSchema(MAX_RATING_TEXT_LENGTH),
});

type RatingFormValues = { stars: number; text: string };

export function useRatingForm(listingId: string): Form<RatingFormValues> {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { sendCreate } = useCreateRequest();

  return useForm({
    initialValues: { stars: 0, text: "" },
    schema,
    onSubmit: async (values) => {
      await sendCreate({
        content: values,
        create: (body) => ratePurchase({ path: { listing_id: listingId }, body }),
      });
      goBack();
      showToast(t("ratings.form.result"));
      void invalidateOperations(
        "listPurchases",
        "getPurchase",
        "getSellerProfile",
        "listSellerRatings",
        "getListing",
      );
    },
  });
}
