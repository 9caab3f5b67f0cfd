/** The picker is open while it is mounted. All dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(date: string): void;
  onCancel(): void;
}
