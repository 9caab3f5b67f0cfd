import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { apiMock } from "@/testing/api-mock";
import { createAccount } from "@/testing/factories/account";
import { createChannel } from "@/testing/factories/community";
import { renderApp, runAndSettle } from "@/testing/render-app";

const CHANNEL = createChannel();

/** Opens the editor while the cache holds `CHANNEL`. `reply` answers the editor's request. */
async function openEditor(reply: [status: number, body: object]) {
  apiMock.onGet("/channels/channel-1").replyOnce(200, CHANNEL);
  apiMock.onGet("/channels/channel-1").reply(...reply);
  await renderApp("/community/channels/channel-1", {
    account: createAccount({ role: "moderator" }),
  });
  await screen.findByText(CHANNEL.germanDescription);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await runAndSettle(() => router.navigate("/moderation/channels/channel-1"));
}

test("the editor starts from another moderator's change", async () => {
  await openEditor([200, { ...CHANNEL, germanName: "Python regius" }]);

  expect(await screen.findByLabelText("Name (Deutsch)")).toHaveDisplayValue("Python regius");
});

test("a failed request does not fall back to the cached channel", async () => {
  await openEditor([429, { code: "rate_limited" }]);

  expect(await screen.findByRole("button", { name: "Erneut versuchen" })).toBeOnTheScreen();
});
