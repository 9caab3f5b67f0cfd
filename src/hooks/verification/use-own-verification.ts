import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { VerificationOverview } from "@/api/generated";
import { getOwnVerificationOptions } from "@/api/generated/@tanstack/react-query.gen";

export function useOwnVerification(): UseQueryResult<VerificationOverview> {
  return useQuery({ ...getOwnVerificationOptions(), staleTime: 0 });
}
