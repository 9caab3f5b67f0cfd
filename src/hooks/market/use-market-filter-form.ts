import { useState } from "react";

import type { ListingCount } from "@/api/generated";
import { getPostcodeOptions } from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";
import { useListingCount } from "@/hooks/market/use-listing-count";
import { useAccount } from "@/hooks/use-account";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { marketFilters$, updateMarketFilters } from "@/state/market-filters";
import {
  createFilterFormValues,
  filterFormSchema,
  parseFilterFormValues,
  type FilterFormValues,
} from "@/utils/listing-filter-form";
import { DEFAULT_FILTERS } from "@/utils/listing-filters";
import { validateValues } from "@/utils/validation";

type MarketFilterFormResult = {
  form: Form<FilterFormValues>;
  resultCount: ListingCount | undefined;
  resetValues: () => void;
};

/** Edits a copy of the market filters, which replaces them on submit. */
export function useMarketFilterForm(): MarketFilterFormResult {
  const { postcode: profilePostcode } = useAccount();
  const goBack = useGoBack();
  const [appliedFilters] = useState(() => marketFilters$.peek());

  const form = useForm({
    initialValues: createFilterFormValues(appliedFilters, profilePostcode),
    schema: filterFormSchema,
    onSubmit: async (values) => {
      const filters = parseFilterFormValues(values, profilePostcode);
      const { postcode } = filters;
      if (postcode && postcode !== appliedFilters.postcode) {
        // Throws for an unknown postcode, which would make every feed request fail.
        await queryClient.ensureQueryData(getPostcodeOptions({ path: { postcode } }));
      }
      updateMarketFilters(filters);
      goBack();
    },
  });
  const debouncedValues = useDebouncedValue(form.values);
  const { errors } = validateValues(filterFormSchema, debouncedValues);
  const resultCount = useListingCount(
    parseFilterFormValues(debouncedValues, profilePostcode),
    Object.keys(errors).length === 0,
  );

  const resetValues = () => {
    const filters = { ...DEFAULT_FILTERS, query: appliedFilters.query };
    form.resetForm({ values: createFilterFormValues(filters, profilePostcode) });
  };

  return { form, resultCount, resetValues };
}
