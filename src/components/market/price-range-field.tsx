import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame } from "@/components/form/field-frame";
import { Columns } from "@/components/ui/columns";
import { TextBox } from "@/components/ui/text-box";
import { useFormField } from "@/hooks/use-form-field";

export function PriceRangeField(): ReactElement {
  const { t } = useTranslation();
  const minField = useFormField<string>("minPrice");
  const maxField = useFormField<string>("maxPrice");

  // The order error belongs to `maxPrice`, but either input can cause it.
  const markFilledTouched = () => {
    if (minField.value !== "") minField.markTouched();
    if (maxField.value !== "") maxField.markTouched();
  };

  const renderInput = (field: typeof minField, label: string, prefix: string) => (
    <TextBox
      aria-label={label}
      accessibilityHint={field.error}
      prefix={prefix}
      suffix="€"
      inputMode="decimal"
      isFigure
      value={field.value}
      hasError={!!field.error}
      onChangeText={field.setValue}
      onBlur={markFilledTouched}
    />
  );

  return (
    <FieldFrame label={t("market.filter.price")} error={minField.error ?? maxField.error}>
      <Columns>
        {renderInput(minField, t("market.filter.minPrice"), t("market.filter.from"))}
        {renderInput(maxField, t("market.filter.maxPrice"), t("market.filter.to"))}
      </Columns>
    </FieldFrame>
  );
}
