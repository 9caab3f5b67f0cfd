import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StepperField } from "@/components/form/stepper-field";
import { SuggestionChips } from "@/components/form/suggestion-chips";
import { TextField } from "@/components/form/text-field";

export function PortionFields({ suggestions }: { suggestions: string[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        name="food"
        label={t("records.feeding.food")}
        placeholder={t("records.feeding.foodPlaceholder")}
      />
      <SuggestionChips name="food" suggestions={suggestions} />
      <StepperField name="count" label={t("records.feeding.count")} min={1} />
    </>
  );
}
