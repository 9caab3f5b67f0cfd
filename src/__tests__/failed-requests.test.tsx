import { screen } from "@testing-library/react-native";

import { apiMock } from "@/testing/api-mock";
import { createAccount } from "@/testing/factories/account";
import { renderApp } from "@/testing/render-app";

const RETRY_BUTTON = { name: "Erneut versuchen" };

test.each([
  ["/matings/mating-1", "Verpaarung"],
  ["/clutches/clutch-1", "Gelege"],
  ["/community/channels/channel-1", "Kanal"],
  ["/chats/thread-1", "Chat"],
])("%s has a title without its data", async (url, title) => {
  await renderApp(url);

  expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
});

test.each([
  ["/moderation/expos", "Börse eintragen"],
  ["/moderation/photo-events", "Neues Event"],
  ["/moderation/species", "Neue Art"],
])("%s hides its floating button in the error state", async (url, label) => {
  apiMock.onGet(/expos|events|species/).networkError();
  await renderApp(url, { account: createAccount({ role: "moderator" }) });

  await screen.findByRole("button", RETRY_BUTTON);

  expect(screen.queryByRole("button", { name: label })).toBeNull();
});

test("a user without Pro can retry a failed request for their matings", async () => {
  apiMock.onGet(/matings/).networkError();

  await renderApp("/animals?segment=breeding");

  expect(await screen.findByRole("button", RETRY_BUTTON)).toBeOnTheScreen();
});
