import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { Dialog } from "@/components/ui/dialog";
import { useTheme } from "@/hooks/use-theme";
import { parseCalendarDate, serializeCalendarDate } from "@/utils/calendar-date";

import type { DatePickerProps } from "../date-picker";

type DateRange = { minimumDate: Date | undefined; maximumDate: Date | undefined };

function getDateRange({ minimumDate, maximumDate }: DatePickerProps): DateRange {
  return {
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getDateRange(props),
      value: parseCalendarDate(props.value),
      onValueChange: (_event, date) => props.onConfirm(serializeCalendarDate(date)),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** The iOS picker is an inline view, so it needs a dialog around it. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(parseCalendarDate(props.value));

  return (
    <Dialog
      title={props.label}
      confirmLabel={t("common.done")}
      onConfirm={() => props.onConfirm(serializeCalendarDate(date))}
      onCancel={props.onCancel}
    >
      <DateTimePicker
        {...getDateRange(props)}
        display="inline"
        locale={i18n.language}
        accentColor={colors.accentText}
        themeVariant={isDark ? "dark" : "light"}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
      />
    </Dialog>
  );
}

export const NativeDatePicker = Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  // The calendar sets its own width, which exceeds the dialog's padding on a narrow phone.
  calendar: { alignSelf: "center" },
});
