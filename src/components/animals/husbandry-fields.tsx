import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SuggestionChips } from "@/components/form/suggestion-chips";
import { SwitchField } from "@/components/form/switch-field";
import { TextField } from "@/components/form/text-field";
import { useAnimals } from "@/hooks/animals/use-animals";
import { listEnclosures } from "@/utils/animal";

const COMMON_INTERVAL_DAYS = ["1", "2", "3", "7", "10", "14", "21"];

export function EnclosureField(): ReactElement {
  const { t } = useTranslation();
  const { animals = [] } = useAnimals();

  return (
    <>
      <TextField
        name="enclosure"
        label={t("animals.fields.enclosure")}
        placeholder={t("animals.form.enclosurePlaceholder")}
      />
      <SuggestionChips name="enclosure" suggestions={listEnclosures(animals)} />
    </>
  );
}

export function FeedingIntervalField(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        name="feedingIntervalDays"
        label={t("animals.fields.feedingInterval")}
        inputMode="numeric"
        suffix={t("animals.form.days")}
        isFigure
      />
      <SuggestionChips
        name="feedingIntervalDays"
        suggestions={COMMON_INTERVAL_DAYS}
        formatLabel={(days) => t("records.dayCount", { count: Number(days) })}
      />
    </>
  );
}

export function BrumationField(): ReactElement {
  const { t } = useTranslation();

  return (
    <SwitchField
      name="isBrumating"
      icon="snowflake"
      label={t("animals.status.brumating")}
      hint={t("animals.form.brumationHint")}
    />
  );
}
