import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { SelectBox } from "@/components/ui/select-box";
import { useFormField } from "@/hooks/use-form-field";
import { useServices } from "@/services/services-context";
import { clampCalendarDate, getToday } from "@/utils/calendar-date";
import { formatCalendarDate } from "@/utils/format-date";

type DateFieldProps = FieldProps & {
  placeholder?: string;
  /** "YYYY-MM-DD" */
  minimumDate?: string;
  /** "YYYY-MM-DD" */
  maximumDate?: string;
  isClearable?: boolean;
};

/** The field's value is "YYYY-MM-DD" or null. */
export function DateField({
  name,
  label,
  hint,
  disabled,
  placeholder,
  minimumDate,
  maximumDate,
  isClearable = false,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { value, error, setValue } = useFormField<string | null>(name);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SelectBox
        label={label}
        icon="calendar-blank-outline"
        value={value && formatCalendarDate(value)}
        valueVariant="figure"
        placeholder={placeholder ?? t("form.selectDate")}
        hasError={!!error}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => setValue(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          label={label}
          value={clampCalendarDate(value || getToday(), minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(selectedDate) => {
            setIsOpen(false);
            setValue(selectedDate);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
