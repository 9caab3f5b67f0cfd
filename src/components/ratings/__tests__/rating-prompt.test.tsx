import { screen } from "@testing-library/react-native";

import { apiMock } from "@/testing/api-mock";
import { renderConversation } from "@/testing/chat";
import { createConversation } from "@/testing/factories/chat";
import { createPurchase } from "@/testing/factories/ratings";

test("the buyer's chat offers to rate the purchase", async () => {
  apiMock.onGet("/account/purchases/listing-1").reply(200, createPurchase());

  await renderConversation({ listing: { ...createConversation().listing, status: "sold" } });

  expect(await screen.findByRole("button", { name: "Kauf bewerten" })).toBeOnTheScreen();
});
