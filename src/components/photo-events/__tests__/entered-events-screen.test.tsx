import { fireEvent, screen } from "@testing-library/react-native";

import { apiMock } from "@/testing/api-mock";
import { createPhotoEvent } from "@/testing/factories/community";
import { renderApp } from "@/testing/render-app";

test("the account leads to the events that the user entered", async () => {
  const items = [createPhotoEvent({ theme: "Herbstfarben" })];
  apiMock.onGet("/account/photo-events").reply(200, { items, nextCursor: null });
  await renderApp("/account");

  fireEvent.press(await screen.findByRole("button", { name: "Meine Foto-Events" }));

  expect(await screen.findByText("Herbstfarben")).toBeOnTheScreen();
});
