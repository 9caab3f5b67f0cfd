import { Dialog } from "@/components/ui/dialog";
import { radii, spacing, typography } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { DatePickerProps } from "@/services/date-picker";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function PreviewDatePicker(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(props.value);

  return (
    <Dialog
      title={props.label}
      confirmLabel={t("common.done")}
      onConfirm={() => props.onConfirm(date)}
      onCancel={props.onCancel}
    >
      <input
        type="date"
        required
        aria-label={props.label}
        defaultValue={props.value}
        min={props.minimumDate}
        max={props.maximumDate}
        onChange={({ target }) => target.validity.valid && setDate(target.value)}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.border}`,
          borderRadius: radii.control,
          background: colors.background,
          color: colors.text,
          colorScheme: isDark ? "dark" : "light",
          font: `${typography.figure.fontSize}px ${typography.figure.fontFamily}`,
        }}
      />
    </Dialog>
  );
}
