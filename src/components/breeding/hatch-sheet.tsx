import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ClutchDetail } from "@/api/generated";
import { DateField } from "@/components/form/date-field";
import { FormSheet } from "@/components/form/form-sheet";
import { StepperField } from "@/components/form/stepper-field";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { useHatchForm } from "@/hooks/breeding/use-hatch-form";
import { useToday } from "@/hooks/use-today";
import { getClutchTitle, getPairName } from "@/utils/breeding";
import { joinDetails } from "@/utils/join-text";

import { ClutchSheet } from "./clutch-sheet";

export function HatchSheet({ clutchId }: { clutchId: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <ClutchSheet clutchId={clutchId} title={t("breeding.hatch.title")}>
      {(clutch) => <HatchForm clutch={clutch} />}
    </ClutchSheet>
  );
}

function HatchForm({ clutch }: { clutch: ClutchDetail }): ReactElement {
  const { t } = useTranslation();
  const { form, maxCount } = useHatchForm(clutch);
  const today = useToday();

  return (
    <FormSheet
      form={form}
      title={t("breeding.hatch.title")}
      subtitle={joinDetails(getClutchTitle(clutch), getPairName(clutch.mating))}
    >
      <ScreenIntro
        illustration="egg"
        title={t("breeding.hatch.question")}
        message={t("breeding.hatch.message")}
      />
      <StepperField
        name="hatchedCount"
        label={t("breeding.hatch.count")}
        hint={t("breeding.hatch.fertileCount", { count: clutch.fertile ?? 0 })}
        min={1}
        max={maxCount}
      />
      <DateField
        name="hatchDate"
        label={t("breeding.clutch.hatchDate")}
        minimumDate={clutch.laidDate}
        maximumDate={today}
      />
    </FormSheet>
  );
}
