import Joi from "joi";
import { useTranslation } from "react-i18next";

import { updateAnimal, type AnimalProfile } from "@/api/generated";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";

import {
  convertToFormValues,
  feedingIntervalSchema,
  parseFeedingInterval,
} from "./animal-form-values";
import { syncAnimals } from "./animal-sync";

const schema = Joi.object({ feedingIntervalDays: feedingIntervalSchema });

type FeedingScheduleFormValues = { feedingIntervalDays: string; isBrumating: boolean };

export function useFeedingScheduleForm(animal: AnimalProfile): Form<FeedingScheduleFormValues> {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { feedingIntervalDays, isBrumating } = convertToFormValues(animal);

  return useForm({
    initialValues: { feedingIntervalDays, isBrumating },
    schema,
    onSubmit: async (values) => {
      await updateAnimal({
        path: { animal_id: animal.id },
        body: { ...values, feedingIntervalDays: parseFeedingInterval(values.feedingIntervalDays) },
      });
      await syncAnimals();
      showToast(t("animals.schedule.saved"));
      goBack();
    },
  });
}
