import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { translateErrorCode } from "@/api/errors";
import { DateField } from "@/components/form/date-field";
import { FormSheet } from "@/components/form/form-sheet";
import { SegmentedField } from "@/components/form/segmented-field";
import { SuggestionChips } from "@/components/form/suggestion-chips";
import { SwitchField } from "@/components/form/switch-field";
import { TextField } from "@/components/form/text-field";
import { Notice } from "@/components/ui/notice";
import { useScheduledAnimals } from "@/hooks/animals/use-scheduled-animals";
import { MAX_DIARY_LENGTH } from "@/hooks/records/record-form-values";
import { useRecordForm, type RecordFormOptions } from "@/hooks/records/use-record-form";
import { useToday } from "@/hooks/use-today";
import { haveSameSpecies } from "@/utils/animal";
import { parseCalendarDate } from "@/utils/calendar-date";
import { addCalendarDays } from "@/utils/epoch-day";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { suggestFoods } from "@/utils/foods";
import { formatCalendarDate, formatDayLabel } from "@/utils/format-date";
import { formatWeight } from "@/utils/format-number";
import { selectRecords } from "@/utils/records";

import { PortionFields } from "./portion-fields";
import { RecentRecords } from "./recent-records";

const SUGGESTED_DAY_OFFSETS = [0, -1, -2];

function FeedingFields({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { t } = useTranslation();
  const { animals = [] } = useScheduledAnimals();
  const sameSpeciesAnimals = animals.filter((other) => haveSameSpecies(other, animal));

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
  const { animal, kind, history, record } = options;
  const { form, previousWeight, confirmDeletion } = useRecordForm(options);
  const today = useToday();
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
          isDestructive: true,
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
          hint={form.values.complete ? undefined : t("records.shedding.incompleteHint")}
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
      <DateField name="date" label={t("records.date")} maximumDate={today} />
      <SuggestionChips
        name="date"
        suggestions={SUGGESTED_DAY_OFFSETS.map((dayOffset) => addCalendarDays(today, dayOffset))}
        formatLabel={(date) => formatDayLabel(date, parseCalendarDate(today))}
      />
      {!record && <RecentRecords records={selectRecords(history, kind)} />}
    </FormSheet>
  );
}
