import { useQuery } from "@tanstack/react-query";

import type { Account } from "@/api/generated";
import { getAccountOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ALWAYS_PERSISTED } from "@/api/query-persistence";
import { useAccount } from "@/hooks/use-account";

/** Like `useAccount`, but refetches on mount and on foreground, as after opening a mail link. */
export function useFreshAccount(): Account {
  useQuery({ ...getAccountOptions(), meta: ALWAYS_PERSISTED, staleTime: 0 });
  return useAccount();
}
