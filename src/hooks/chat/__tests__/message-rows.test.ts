import { createMessage } from "@/testing/factories/chat";

import { buildMessageRows } from "../message-rows";

it("starts a new day at local midnight", () => {
  const messages = [
    createMessage({ sequence: 3, sentAt: "2027-01-06T00:30:00Z" }),
    createMessage({ sequence: 2, sentAt: "2027-01-05T23:30:00Z" }),
    createMessage({ sequence: 1, sentAt: "2027-01-05T22:30:00Z" }),
  ];

  const rows = buildMessageRows(messages, [], "user-1");

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([false, true, true]);
});
