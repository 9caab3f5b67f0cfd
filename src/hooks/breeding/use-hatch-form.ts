import Joi from "joi";
import { useTranslation } from "react-i18next";

import { recordHatch, type ClutchDetail } from "@/api/generated";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";
import { getToday } from "@/utils/calendar-date";

import { cacheClutch } from "./breeding-cache";

const schema = Joi.object({ hatchedCount: Joi.number().min(1), hatchDate: Joi.string() });

type HatchFormValues = { hatchedCount: number; hatchDate: string };

type HatchFormResult = { form: Form<HatchFormValues>; maxCount: number };

export function useHatchForm(clutch: ClutchDetail): HatchFormResult {
  const { t } = useTranslation();
  const goBack = useGoBack();
  // Without a fertile egg, the server's refusal says what to correct.
  const maxCount = Math.max(1, clutch.fertile ?? 0);

  const form = useForm({
    initialValues: {
      hatchedCount: clutch.status === "hatched" ? clutch.hatchedCount : maxCount,
      hatchDate: clutch.hatchDate ?? getToday(),
    },
    schema,
    onSubmit: async (body) => {
      const { data } = await recordHatch({ path: { clutch_id: clutch.id }, body });
      cacheClutch(data);
      showToast(t("breeding.hatch.saved"));
      goBack();
    },
  });

  return { form, maxCount };
}
