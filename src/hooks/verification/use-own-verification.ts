import { useQuery } from "@tanstack/react-query";

import { getOwnVerificationOptions } from "@/api/generated/@tanstack/react-query.gen";

export function useOwnVerification() {
  return useQuery({ ...getOwnVerificationOptions(), staleTime: 0 });
}
