import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { queryClient } from "@/api/query-client";
import { ALWAYS_PERSISTED, persistOptions } from "@/api/query-persistence";
import { endSession } from "@/state/session";
import { startTestSession } from "@/testing/session";

async function restoreQueryClient() {
  const restoredClient = new QueryClient({ defaultOptions: queryClient.getDefaultOptions() });
  await persistQueryClientRestore({ queryClient: restoredClient, ...persistOptions });
  return restoredClient;
}

async function restartApp() {
  await persistQueryClientSave({ queryClient, ...persistOptions });
  return restoreQueryClient();
}

beforeEach(() => {
  endSession();
  startTestSession("lena");
});

test("cached data survives a failed refetch and a restart", async () => {
  queryClient.setQueryData(["feed"], "cached");
  await queryClient.prefetchQuery({
    queryKey: ["feed"],
    queryFn: () => Promise.reject(new Error("offline")),
    staleTime: 0,
  });

  const restoredClient = await restartApp();

  expect(restoredClient.getQueryData(["feed"])).toBe("cached");
});

test("only the first two pages of a list are stored", async () => {
  queryClient.setQueryData(["feed"], { pages: [1, 2, 3], pageParams: ["a", "b", "c"] });

  const restoredClient = await restartApp();

  expect(restoredClient.getQueryData(["feed"])).toEqual({ pages: [1, 2], pageParams: ["a", "b"] });
});

test("an always-persisted query is not evicted by newer queries", async () => {
  queryClient.setQueryDefaults(["animals"], { meta: ALWAYS_PERSISTED });
  queryClient.setQueryData(["animals"], "all animals", { updatedAt: 1 });
  for (let index = 0; index < 200; index += 1) queryClient.setQueryData(["listing", index], index);

  const restoredClient = await restartApp();

  expect(restoredClient.getQueryData(["animals"])).toBe("all animals");
});

test("the next user does not see the previous user's cache", async () => {
  queryClient.setQueryData(["feed"], "private");
  await persistQueryClientSave({ queryClient, ...persistOptions });
  endSession();
  startTestSession("jonas");

  const restoredClient = await restoreQueryClient();

  expect(restoredClient.getQueryData(["feed"])).toBeUndefined();
});
