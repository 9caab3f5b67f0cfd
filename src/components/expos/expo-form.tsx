import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ExpoDetail } from "@/api/generated";
import { DateField } from "@/components/form/date-field";
import { FormScreen } from "@/components/form/form-screen";
import { FormSection } from "@/components/form/form-section";
import { PostcodeField } from "@/components/form/postcode-field";
import { TextField } from "@/components/form/text-field";
import { Columns } from "@/components/ui/columns";
import { IconButton } from "@/components/ui/icon-button";
import { MAX_DESCRIPTION_LENGTH, useExpoForm } from "@/hooks/expos/use-expo-form";

export function ExpoForm({ expo }: { expo?: ExpoDetail }): ReactElement {
  const { t } = useTranslation();
  const { form, confirmDeletion } = useExpoForm(expo);

  return (
    <FormScreen
      form={form}
      title={t(expo ? "expos.form.editTitle" : "expos.form.createTitle")}
      actions={
        expo && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t("expos.form.delete.action")}
            onPress={() => confirmDeletion(expo)}
          />
        )
      }
    >
      <TextField name="name" label={t("expos.form.name")} />
      <FormSection title={t("expos.form.schedule")}>
        <DateField name="date" label={t("expos.form.date")} />
        <DateField
          name="endDate"
          label={t("expos.form.endDate")}
          hint={t("expos.form.endDateHint")}
          minimumDate={form.values.date || undefined}
          isClearable
        />
        <Columns>
          <TextField
            name="opensAt"
            label={t("expos.form.opensAt")}
            returnKeyType="next"
            keyboardType="numbers-and-punctuation"
            isFigure
          />
          <TextField
            name="closesAt"
            label={t("expos.form.closesAt")}
            returnKeyType="next"
            keyboardType="numbers-and-punctuation"
            isFigure
          />
        </Columns>
      </FormSection>
      <FormSection title={t("expos.form.location")}>
        <TextField name="venue" label={t("expos.form.venue")} returnKeyType="next" />
        <TextField name="street" label={t("expos.form.street")} returnKeyType="next" />
        <PostcodeField autoComplete="off" hint={t("expos.form.postcodeHint")} />
      </FormSection>
      <FormSection title={t("expos.form.details")}>
        <TextField
          name="websiteUrl"
          label={t("expos.form.website")}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          name="description"
          label={t("expos.form.description")}
          multiline
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
      </FormSection>
    </FormScreen>
  );
}
