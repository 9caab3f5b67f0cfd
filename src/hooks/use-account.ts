import { createContext, use } from "react";

import type { Account } from "@/api/generated";

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in user. Refresh it with `invalidateOperations("getAccount")`. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error("useAccount is only available in the (signed-in) routes.");
  }
  return account;
}
