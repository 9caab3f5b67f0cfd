import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { settings$ } from "@/state/settings";
import { apiMock } from "@/testing/api-mock";
import { createListingCard } from "@/testing/factories/listings";
import { renderApp } from "@/testing/render-app";

test("a change of language remounts the screens below the settings", async () => {
  const listing = createListingCard();
  apiMock.onGet(/^\/listings(\?|$)/).reply(200, { items: [listing], nextCursor: null });
  await renderApp("/");
  const germanTitle = await screen.findByText(listing.title);

  await act(async () => router.push("/account/display"));
  await act(async () => settings$.language.set("en"));
  await act(async () => router.back());

  const englishTitle = await screen.findByText(listing.title);
  expect(englishTitle === germanTitle).toBe(false);
});
