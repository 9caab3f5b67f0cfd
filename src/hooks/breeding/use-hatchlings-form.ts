import Joi from "joi";

import { createHatchlings, type ClutchDetail } from "@/api/generated";
import {
  createEnclosureSchema,
  feedingIntervalSchema,
  parseFeedingInterval,
} from "@/hooks/animals/animal-form-values";
import { syncAnimals } from "@/hooks/animals/animal-sync";
import { useForm, type Form } from "@/hooks/use-form";
import { getToday } from "@/utils/calendar-date";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/utils/validation";

import { cacheClutch } from "./breeding-cache";
import { MAX_NAME_PREFIX_LENGTH, MAX_TEXT_LENGTH } from "./input-limits";

/** The server adds its own hyphen after the prefix. */
export const TRAILING_SEPARATOR_PATTERN = /[-\s]+$/;

const schema = Joi.object({
  namePrefix: createRequiredTextSchema(MAX_NAME_PREFIX_LENGTH).replace(
    TRAILING_SEPARATOR_PATTERN,
    "",
  ),
  morph: createOptionalTextSchema(MAX_TEXT_LENGTH),
  enclosure: createEnclosureSchema(),
  feedingIntervalDays: feedingIntervalSchema,
});

type HatchlingsFormValues = {
  hatchDate: string;
  namePrefix: string;
  morph: string;
  enclosure: string;
  feedingIntervalDays: string;
};

export function useHatchlingsForm(clutch: ClutchDetail): Form<HatchlingsFormValues> {
  return useForm({
    initialValues: {
      hatchDate: clutch.hatchDate ?? getToday(),
      namePrefix: clutch.suggestedNamePrefix,
      morph: "",
      enclosure: "",
      feedingIntervalDays: "",
    },
    schema,
    fieldAliases: { birthDate: "hatchDate", laidDate: "hatchDate" },
    onSubmit: async (values) => {
      const body = {
        ...values,
        feedingIntervalDays: parseFeedingInterval(values.feedingIntervalDays),
      };
      const { data } = await createHatchlings({ path: { clutch_id: clutch.id }, body });
      await syncAnimals();
      cacheClutch(data);
    },
  });
}
