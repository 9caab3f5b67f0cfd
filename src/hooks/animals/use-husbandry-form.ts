import Joi from "joi";

import { useForm, type Form } from "@/hooks/use-form";

import {
  createEnclosureSchema,
  feedingIntervalSchema,
  parseFeedingInterval,
} from "./animal-form-values";
import { saveHusbandry, type HusbandryInput } from "./husbandry-request";

type HusbandryFormValues = Record<HusbandryInput["field"], string>;

/** `field` starts with the value of `animals` if they all have the same, and otherwise empty. */
export function useHusbandryForm(
  { field, animals }: HusbandryInput,
  onSaved: () => void,
): Form<HusbandryFormValues> {
  const animalIds = animals.map(({ id }) => id);
  const [value, ...otherValues] = new Set(animals.map((animal) => String(animal[field] ?? "")));

  return useForm({
    initialValues: {
      feedingIntervalDays: "",
      enclosure: "",
      [field]: otherValues.length === 0 ? value : "",
    },
    schema: Joi.object({
      feedingIntervalDays: feedingIntervalSchema,
      enclosure: createEnclosureSchema(animalIds),
    }),
    onSubmit: async ({ feedingIntervalDays, enclosure }) => {
      await saveHusbandry(
        field === "enclosure"
          ? { animalIds, enclosure }
          : { animalIds, feedingIntervalDays: parseFeedingInterval(feedingIntervalDays) },
      );
      onSaved();
    },
  });
}
