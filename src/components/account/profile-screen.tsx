import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SellerType } from "@/api/generated";
import { FormScreen } from "@/components/form/form-screen";
import { PostcodeField } from "@/components/form/postcode-field";
import { SegmentedField } from "@/components/form/segmented-field";
import { TextField } from "@/components/form/text-field";
import {
  MAX_BIO_LENGTH,
  MAX_IMPRINT_LENGTH,
  useProfileForm,
} from "@/hooks/account/use-profile-form";

import { AvatarField } from "./avatar-field";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm();
  const { displayName, sellerType } = form.values;

  return (
    <FormScreen form={form} title={t("account.profile.title")}>
      <AvatarField name="avatar" displayName={displayName} />
      <TextField
        name="displayName"
        label={t("auth.signUp.displayName")}
        autoComplete="nickname"
        autoCapitalize="words"
        returnKeyType="next"
      />
      <PostcodeField hint={t("account.profile.postcodeHint")} />
      <TextField
        name="bio"
        label={t("account.profile.bio")}
        placeholder={t("account.profile.bioPlaceholder")}
        multiline
        maxLength={MAX_BIO_LENGTH}
      />
      <SegmentedField
        name="sellerType"
        label={t("account.profile.sellerType")}
        hint={t(`account.profile.sellerTypeHints.${sellerType}`)}
        options={Object.values(SellerType).map((value) => ({
          value,
          label: t(`account.profile.sellerTypes.${value}`),
        }))}
      />
      {sellerType === "commercial" && (
        <TextField
          name="imprint"
          label={t("account.profile.imprint")}
          placeholder={t("account.profile.imprintPlaceholder")}
          multiline
          maxLength={MAX_IMPRINT_LENGTH}
        />
      )}
    </FormScreen>
  );
}
