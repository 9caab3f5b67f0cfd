import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { PostcodeLocation } from "@/api/generated";
import { getPostcodeOptions } from "@/api/generated/@tanstack/react-query.gen";
import { postcodeSchema } from "@/utils/validation";

/** Looks up the city and centre of `text`. Stays idle until `text` is a complete postcode. */
export function usePostcodeQuery(text: string): UseQueryResult<PostcodeLocation> {
  const { value: postcode, error } = postcodeSchema.validate(text);

  return useQuery({
    ...getPostcodeOptions({ path: { postcode } }),
    enabled: !error,
    staleTime: Infinity,
  });
}
