import { queryClient } from "@/api/query-client";

import { refreshAnimalQueries } from "../animal-cache";

afterEach(() => queryClient.clear());

test.each(["listAnimals", "getListing", "getProof", "getClutch"])(
  "a changed animal invalidates %s",
  async (operationId) => {
    const queryKey = [{ _id: operationId }];
    queryClient.setQueryData(queryKey, {});

    await refreshAnimalQueries();

    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
  },
);
