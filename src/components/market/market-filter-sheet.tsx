import { FormikProvider } from "formik";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccessoryCategory, ListingKind, type ListingCount } from "@/api/generated";
import { ChipsField } from "@/components/form/chips-field";
import { FormFooter } from "@/components/form/form-footer";
import { AnimalFilterFields } from "@/components/market/animal-filter-fields";
import { LocationFilterField } from "@/components/market/location-filter-field";
import { PriceRangeField } from "@/components/market/price-range-field";
import { SortField } from "@/components/market/sort-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { useMarketFilterForm } from "@/hooks/market/use-market-filter-form";
import { formatDecimal } from "@/utils/format-number";
import { selectKind } from "@/utils/listing-filters";

function getSubmitLabel(resultCount: ListingCount | undefined, t: TFunction): string {
  if (!resultCount) return t("market.filter.apply");
  const { count, isCapped } = resultCount;
  if (count === 0) return t("market.filter.applyEmpty");
  const value = formatDecimal(count);
  return isCapped
    ? t("market.filter.applyCapped", { value })
    : t("market.filter.applyCount", { count, value });
}

export function MarketFilterSheet(): ReactElement {
  const { t } = useTranslation();
  const { form, resultCount, resetValues } = useMarketFilterForm();
  const query = form.values.query.trim();

  return (
    <FormikProvider value={form}>
      <Sheet
        title={t("market.filter.title")}
        subtitle={query && t("market.filter.querySubtitle", { query })}
        headerAction={{ label: t("market.filter.reset"), onPress: resetValues }}
        footer={<FormFooter submitLabel={getSubmitLabel(resultCount, t)} />}
      >
        <SegmentedControl
          label={t("market.filter.kind")}
          options={[
            { value: null, label: t("market.filter.anyKind") },
            ...Object.values(ListingKind).map((value) => ({
              value,
              label: t(`listings.kinds.${value}`),
            })),
          ]}
          value={form.values.kind}
          onChange={(kind) => form.setValues(selectKind(form.values, kind))}
        />
        {form.values.kind === "accessory" ? (
          <ChipsField
            name="accessoryCategory"
            label={t("market.filter.accessoryCategory")}
            options={Object.values(AccessoryCategory).map((value) => ({
              value,
              label: t(`listings.accessoryCategories.${value}`),
            }))}
            isClearable
          />
        ) : (
          <AnimalFilterFields />
        )}
        <PriceRangeField />
        <LocationFilterField />
        <SortField />
      </Sheet>
    </FormikProvider>
  );
}
