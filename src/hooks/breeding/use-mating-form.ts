import { router } from "expo-router";
import Joi from "joi";
import { useTranslation } from "react-i18next";

import { createMating, updateMating, type MatingDetail } from "@/api/generated";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useFocusGuard } from "@/hooks/use-focus-guard";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";
import { getToday } from "@/utils/calendar-date";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/utils/validation";

import { cacheMating } from "./breeding-cache";
import { MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from "./input-limits";

export const MALE_SOURCES = ["own", "external", "unknown"] as const;

type MatingFormValues = {
  femaleId: string | null;
  maleSource: (typeof MALE_SOURCES)[number];
  maleId: string | null;
  externalMale: string;
  date: string;
  note: string;
};

function createSchema(mating?: MatingDetail): Joi.ObjectSchema {
  const isFemaleDeleted = mating?.femaleId === null;
  return Joi.object({
    femaleId: isFemaleDeleted ? Joi.string().allow(null) : Joi.string(),
    maleId: Joi.when("maleSource", { is: "own", then: Joi.string() }),
    externalMale: Joi.when("maleSource", {
      is: "external",
      then: createRequiredTextSchema(MAX_TEXT_LENGTH),
    }),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  });
}

function getInitialValues(mating?: MatingDetail): MatingFormValues {
  const values = {
    femaleId: mating?.femaleId ?? null,
    maleId: mating?.maleId ?? null,
    externalMale: "",
    date: mating?.date ?? getToday(),
    note: mating?.note ?? "",
  };
  if (!mating || mating.maleId) return { ...values, maleSource: "own" };
  if (mating.maleName) return { ...values, maleSource: "external", externalMale: mating.maleName };
  return { ...values, maleSource: "unknown" };
}

/** Edits `mating`, or creates a mating without one. */
export function useMatingForm(mating?: MatingDetail): Form<MatingFormValues> {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const replaceRoute = useFocusGuard(router.replace);
  const { sendCreate } = useCreateRequest();

  return useForm<MatingFormValues>({
    initialValues: getInitialValues(mating),
    schema: createSchema(mating),
    fieldAliases: { fatherId: "maleId", motherId: "femaleId" },
    onSubmit: async ({ maleSource, maleId, externalMale, ...values }) => {
      const content = {
        ...values,
        maleId: maleSource === "own" ? maleId : null,
        externalMale: maleSource === "external" ? externalMale : null,
      };
      const update = ({ id }: MatingDetail) =>
        updateMating({ path: { mating_id: id }, body: content });
      const { data } = mating
        ? await update(mating)
        : await sendCreate({ content, create: (body) => createMating({ body }), update });
      cacheMating(data);
      showToast(t("breeding.mating.saved"));
      if (mating) goBack();
      else replaceRoute({ pathname: "/matings/[id]", params: { id: data.id } });
    },
  });
}
