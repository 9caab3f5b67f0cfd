import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DateField } from "@/components/form/date-field";
import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { TextField } from "@/components/form/text-field";
import { Columns } from "@/components/ui/columns";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { spacing } from "@/constants/theme";
import { useFormField } from "@/hooks/use-form-field";
import { BIRTH_DATE_MODES, type BirthDateInput } from "@/utils/birth-date-input";
import { getToday } from "@/utils/calendar-date";

const TEXT_INPUTS_BY_MODE = {
  month: ["month", "year"],
  year: ["year"],
  age: ["ageYears", "ageMonths"],
} as const;

/** Takes a day, a month, a year or an age. Validate its `BirthDateInput` with `birthDateSchema`. */
export function BirthDateField({ name, label, hint, disabled }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<BirthDateInput>(name);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SegmentedControl
        label={label}
        options={BIRTH_DATE_MODES.map((mode) => ({
          value: mode,
          label: t(`species.birthDate.modes.${mode}`),
        }))}
        value={value.mode}
        disabled={disabled}
        onChange={(mode) => setValue({ ...value, mode })}
        style={styles.modes}
      />
      {value.mode === "day" ? (
        <DateField
          name={`${name}.date`}
          label={t("species.birthDate.date")}
          maximumDate={getToday()}
          disabled={disabled}
          isClearable
        />
      ) : (
        <Columns>
          {TEXT_INPUTS_BY_MODE[value.mode].map((inputName) => (
            <TextField
              key={inputName}
              name={`${name}.${inputName}`}
              label={t(`species.birthDate.labels.${inputName}`)}
              placeholder={t(`species.birthDate.placeholders.${inputName}`)}
              inputMode="numeric"
              disabled={disabled}
            />
          ))}
        </Columns>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  modes: { marginBottom: spacing.xs },
});
