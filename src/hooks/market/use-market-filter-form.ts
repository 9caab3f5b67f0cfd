import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { ListingCount } from "@/api/generated";
import {
  countListingsOptions,
  getPostcodeOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";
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
import { buildFilterParameters, DEFAULT_FILTERS } from "@/utils/listing-filters";
import { validateValues } from "@/utils/validation";

/** Counts the listings that match `values`. Undefined while they are invalid or it is unknown. */
function useResultCount(
  values: FilterFormValues,
  profilePostcode: string,
): ListingCount | undefined {
  const debouncedValues = useDebouncedValue(values);
  const { errors } = validateValues(filterFormSchema, debouncedValues);
  const isValid = Object.keys(errors).length === 0;
  const filters = parseFilterFormValues(debouncedValues, profilePostcode);
  const countQuery = useQuery({
    ...countListingsOptions({ query: buildFilterParameters(filters) }),
    enabled: isValid,
    placeholderData: keepPreviousData,
    // Keeps counts from displacing listings in the offline cache.
    gcTime: 0,
  });

  return isValid ? countQuery.data : undefined;
}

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
  const resultCount = useResultCount(form.values, profilePostcode);

  const resetValues = () => {
    const filters = { ...DEFAULT_FILTERS, query: appliedFilters.query };
    form.resetForm({ values: createFilterFormValues(filters, profilePostcode) });
  };

  return { form, resultCount, resetValues };
}
