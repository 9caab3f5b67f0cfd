import { setVacation } from "@/api/generated";
import { getAccountOptions } from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";

import { refreshListingQueries } from "./listing-cache";

export async function updateVacation(enabled: boolean): Promise<void> {
  const { data: account } = await setVacation({ body: { enabled } });
  queryClient.setQueryData(getAccountOptions().queryKey, account);
  await refreshListingQueries();
}
