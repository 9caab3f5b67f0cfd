import Joi from "joi";
import { useTranslation } from "react-i18next";

import { createExpo, deleteExpo, updateExpo, type ExpoDetail } from "@/api/generated";
import { invalidateOperations } from "@/api/query-client";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";
import { formatTimeOfDay, parseTimeInput } from "@/utils/expo-schedule";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  postcodeSchema,
} from "@/utils/validation";

export const MAX_DESCRIPTION_LENGTH = 5000;

const timeSchema = Joi.string()
  .required()
  .custom(
    (text: string, helpers) =>
      parseTimeInput(text) ?? helpers.message({ custom: "expos.form.invalidTime" }),
  );

const schema = Joi.object({
  name: createRequiredTextSchema(100),
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
  websiteUrl: createOptionalTextSchema(500),
  date: Joi.string().required(),
  opensAt: timeSchema,
  closesAt: timeSchema,
  venue: createRequiredTextSchema(100),
  street: createRequiredTextSchema(100),
  postcode: postcodeSchema,
});

type ExpoFormValues = {
  name: string;
  description: string;
  websiteUrl: string;
  date: string;
  endDate: string | null;
  opensAt: string;
  closesAt: string;
  venue: string;
  street: string;
  postcode: string;
};

function getInitialValues(expo?: ExpoDetail): ExpoFormValues {
  return {
    name: expo?.name ?? "",
    description: expo?.description ?? "",
    websiteUrl: expo?.websiteUrl ?? "",
    date: expo?.date ?? "",
    endDate: expo && expo.endDate !== expo.date ? expo.endDate : null,
    opensAt: expo ? formatTimeOfDay(expo.opensAt) : "10:00",
    closesAt: expo ? formatTimeOfDay(expo.closesAt) : "16:00",
    venue: expo?.venue ?? "",
    street: expo?.street ?? "",
    postcode: expo?.postcode ?? "",
  };
}

type ExpoFormResult = {
  form: Form<ExpoFormValues>;
  confirmDeletion: (expo: ExpoDetail) => Promise<void>;
};

/** Edits `expo`, or creates an expo without one. */
export function useExpoForm(expo?: ExpoDetail): ExpoFormResult {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { sendCreate } = useCreateRequest();
  const goBack = useGoBack();

  const closeForm = async (message: string) => {
    await invalidateOperations("listManagedExpos", "listExpos", "getExpo");
    showToast(message);
    goBack();
  };

  const form = useForm({
    initialValues: getInitialValues(expo),
    schema,
    onSubmit: async (values) => {
      const content = { ...values, endDate: values.endDate ?? values.date };
      const update = ({ id }: ExpoDetail) => updateExpo({ path: { expo_id: id }, body: content });
      if (expo) await update(expo);
      else await sendCreate({ content, create: (body) => createExpo({ body }), update });
      await closeForm(t("expos.form.saved"));
    },
  });

  const confirmDeletion = ({ id, name }: ExpoDetail) =>
    form.runAction(async () => {
      const isConfirmed = await dialogs.confirm({
        title: t("expos.form.delete.title"),
        message: t("expos.form.delete.message", { name }),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      await deleteExpo({ path: { expo_id: id } });
      return closeForm(t("expos.form.delete.done"));
    });

  return { form, confirmDeletion };
}
