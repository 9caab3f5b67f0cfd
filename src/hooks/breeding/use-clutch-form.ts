import { router } from "expo-router";
import Joi from "joi";
import { useTranslation } from "react-i18next";

import {
  createClutch,
  updateClutch,
  type ClutchContent,
  type ClutchDetail,
  type MatingDetail,
} from "@/api/generated";
import { usePushPermissionPrompt } from "@/hooks/notifications/use-push-permission-prompt";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useFocusGuard } from "@/hooks/use-focus-guard";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";
import { getClutchKind, getOffspringKind, type ClutchKind } from "@/utils/breeding";
import { getToday } from "@/utils/calendar-date";
import { formatDecimalInput, parseDecimal } from "@/utils/parse-number";
import { createDecimalSchema, createOptionalTextSchema } from "@/utils/validation";

import { cacheClutch } from "./breeding-cache";
import { MAX_NOTE_LENGTH, MAX_TEMPERATURE_C } from "./input-limits";

// The form asks for the infertile eggs, so that a fully fertile clutch needs only one count.
const schema = Joi.object({
  eggs: Joi.number(),
  infertile: Joi.number().max(Joi.ref("eggs")),
  temperature: createDecimalSchema({ max: MAX_TEMPERATURE_C }).allow(""),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

type ClutchFormValues = {
  laidDate: string;
  eggs: number;
  infertile: number;
  temperature: string;
  bornCount: number;
  note: string;
};

function getInitialValues(clutch?: ClutchDetail): ClutchFormValues {
  const eggs = clutch?.eggs ?? 1;
  return {
    laidDate: clutch?.laidDate ?? getToday(),
    eggs,
    infertile: eggs - (clutch?.fertile ?? eggs),
    temperature: formatDecimalInput(clutch?.incubTempC),
    bornCount: clutch?.hatchedCount ?? 1,
    note: clutch?.note ?? "",
  };
}

function buildContent(values: ClutchFormValues, kind: ClutchKind): ClutchContent {
  const { laidDate, eggs, infertile, temperature, bornCount, note } = values;
  if (kind === "litter") return { laidDate, bornCount, note };
  return { laidDate, eggs, fertile: eggs - infertile, incubTempC: parseDecimal(temperature), note };
}

type ClutchFormResult = { form: Form<ClutchFormValues>; kind: ClutchKind };

/** Edits `clutch`, or adds a clutch to `mating` without one. */
export function useClutchForm(mating: MatingDetail, clutch?: ClutchDetail): ClutchFormResult {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const replaceRoute = useFocusGuard(router.replace);
  const { sendCreate } = useCreateRequest();
  const promptForPush = usePushPermissionPrompt();
  const kind = clutch ? getClutchKind(clutch) : getOffspringKind(mating);

  const form = useForm({
    initialValues: getInitialValues(clutch),
    schema,
    fieldAliases: { fertile: "infertile", incubTempC: "temperature" },
    onSubmit: async (values) => {
      const content = buildContent(values, kind);
      const update = ({ id }: ClutchDetail) =>
        updateClutch({ path: { clutch_id: id }, body: content });
      const { data } = clutch
        ? await update(clutch)
        : await sendCreate({
            content,
            create: (body) => createClutch({ body: { ...body, matingId: mating.id } }),
            update,
          });
      cacheClutch(data);
      showToast(t(`breeding.${kind}.saved`));
      if (clutch) goBack();
      else replaceRoute({ pathname: "/clutches/[id]", params: { id: data.id } });
      if (data.reminderDate) void promptForPush("clutch");
    },
  });

  return { form, kind };
}
