import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { translateErrorCode } from "@/api/errors";
import { DateField } from "@/components/form/date-field";
import { FormSheet } from "@/components/form/form-sheet";
import { SegmentedField } from "@/components/form/segmented-field";
import { SwitchField } from "@/components/form/switch-field";
import { TextField } from "@/components/form/text-field";
import { Notice } from "@/components/ui/notice";
import { useScheduledAnimals } from "@/hooks/animals/use-scheduled-animals";
import { MAX_DIARY_LENGTH } from "@/hooks/records/record-form-values";
import { useRecordForm, type RecordFormOptions } from "@/hooks/records/use-record-form";
import { getToday } from "@/utils/calendar-date";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { suggestFoods } from "@/utils/foods";
import { formatCalendarDate } from "@/utils/format-date";
import { formatWeight } from "@/utils/format-number";

import { PortionFields } from "./portion-fields";

function FeedingFields({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { t } = useTranslation();
  const { animals = [] } = useScheduledAnimals();
  const sameSpeciesAnimals = animals.filter(({ speciesId }) => speciesId === animal.speciesId);

  return (
    <>
      <PortionFields suggestions={suggestFoods([animal, ...sameSpeciesAnimals])} />
      <SwitchField
        name="refused"
        label={t("records.feeding.refused")}
        hint={t("records.feeding.refusedHint")}
      />
    </>
  );
}

export function RecordForm(options: RecordFormOptions): ReactElement {
  const { t } = useTranslation();
  const { animal, kind, record } = options;
  const { form, previousWeight, confirmDeletion } = useRecordForm(options);
  const errorCode = record?.delivery?.errorCode;

  return (
    <FormSheet
      form={form}
      title={t(`records.${kind}.title`)}
      subtitle={animal.name}
      submitLabel={errorCode ? t("records.retry") : undefined}
      secondaryAction={
        record && {
          label: t("records.delete"),
          icon: "trash-can-outline",
          onPress: () => confirmDeletion(record),
        }
      }
    >
      {!!errorCode && <Notice tone="danger" message={translateErrorCode(errorCode)} />}
      {kind === "feeding" && <FeedingFields animal={animal} />}
      {kind === "weight" && (
        <TextField
          name="grams"
          label={t("records.weight.title")}
          hint={
            previousWeight &&
            t("records.weight.previous", {
              weight: formatWeight(previousWeight.grams),
              date: formatCalendarDate(previousWeight.date),
            })
          }
          inputMode="decimal"
          suffix="g"
          isFigure
          autoFocus={!record}
        />
      )}
      {kind === "shedding" && (
        <SegmentedField
          name="complete"
          label={t("records.shedding.result")}
          options={[
            { value: true, label: t("records.shedding.complete") },
            { value: false, label: t("records.shedding.incomplete") },
          ]}
        />
      )}
      {kind === "diary" && (
        <TextField
          name="text"
          label={t("records.diary.text")}
          placeholder={t("records.diary.placeholder")}
          maxLength={MAX_DIARY_LENGTH}
          multiline
          autoFocus={!record}
        />
      )}
      <DateField name="date" label={t("records.date")} maximumDate={getToday()} />
    </FormSheet>
  );
}
