import type { NotificationPayload } from "@/api/generated";
import { queryClient } from "@/api/query-client";

import { refreshAffectedQueries } from "../affected-queries";

afterEach(() => queryClient.clear());

test.each([
  ["post_reply", "listReplies"],
  ["photo_event_win", "getChannel"],
  ["rating_request", "listPurchases"],
  ["rating_request", "getConversation"],
  ["rating_received", "listSellerRatings"],
  ["subscription_ended", "listOwnListings"],
  ["transfer_answer", "listAnimals"],
  ["verification_decision", "getAccount"],
])("a %s notification invalidates %s", (type, operationId) => {
  const queryKey = [{ _id: operationId }];
  queryClient.setQueryData(queryKey, {});

  refreshAffectedQueries({ type } as NotificationPayload);

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});
