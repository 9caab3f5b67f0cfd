import Joi from "joi";
import { useTranslation } from "react-i18next";

import { setCachedAccount } from "@/api/authentication";
import { updateProfile, type SellerType } from "@/api/generated";
import { queryClient } from "@/api/query-client";
import {
  convertToFormPhotos,
  convertToMediaIds,
  photosSchema,
  type FormPhoto,
} from "@/hooks/media/form-photos";
import { useAccount } from "@/hooks/use-account";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";
import { displayNameSchema } from "@/utils/account-validation";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  postcodeSchema,
} from "@/utils/validation";

export const MAX_BIO_LENGTH = 500;
export const MAX_IMPRINT_LENGTH = 2000;

const schema = Joi.object({
  avatar: photosSchema,
  displayName: displayNameSchema,
  postcode: postcodeSchema,
  bio: createOptionalTextSchema(MAX_BIO_LENGTH),
  imprint: Joi.when("sellerType", {
    is: "commercial",
    then: createRequiredTextSchema(MAX_IMPRINT_LENGTH),
  }),
});

type ProfileFormValues = {
  avatar: FormPhoto[];
  displayName: string;
  postcode: string;
  bio: string;
  sellerType: SellerType;
  imprint: string;
};

export function useProfileForm(): Form<ProfileFormValues> {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { avatarId, displayName, postcode, bio, sellerType, imprint } = useAccount();

  return useForm({
    initialValues: {
      avatar: convertToFormPhotos(avatarId ? [avatarId] : []),
      displayName,
      postcode,
      bio,
      sellerType,
      imprint,
    },
    schema,
    fieldAliases: { avatarId: "avatar" },
    onSubmit: async ({ avatar, ...values }) => {
      const { data } = await updateProfile({
        body: {
          ...values,
          avatarId: convertToMediaIds(avatar)[0] ?? null,
          imprint: values.sellerType === "commercial" ? values.imprint : "",
        },
      });
      setCachedAccount(data);
      // Name and picture are part of most responses, and the postcode is the origin of distances.
      void queryClient.invalidateQueries();
      showToast(t("account.profile.saved"));
      goBack();
    },
  });
}
