import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { openSpeciesPicker } from "@/state/species-picker";
import { apiMock } from "@/testing/api-mock";
import { createListingDetail } from "@/testing/factories/listings";
import { renderApp } from "@/testing/render-app";

const BALL_PYTHON = createListingDetail().species;

async function renderPicker({ isTypedNameAllowed = false } = {}) {
  apiMock.onGet(/^\/species/).reply(200, { items: [BALL_PYTHON], nextCursor: null });
  await renderApp("/account");
  await screen.findByRole("heading", { name: "Konto" });
  const onResult = jest.fn();
  act(() => void openSpeciesPicker({ isTypedNameAllowed }).then(onResult));
  await screen.findByText("Königspython");
  return onResult;
}

test("tapping a row resolves to its species", async () => {
  const onResult = await renderPicker();

  fireEvent.press(screen.getByRole("button", { name: "Königspython, Python regius" }));

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(BALL_PYTHON));
});

test("the request holds the search text and the group", async () => {
  await renderPicker();

  fireEvent.changeText(screen.getByRole("searchbox"), " regius ");
  fireEvent.press(screen.getByRole("button", { name: "Schlangen" }));

  await waitFor(() =>
    expect(apiMock.history.get.at(-1)?.url).toBe("/species?query=regius&group=snake"),
  );
});

test("a typed name is accepted where it is allowed", async () => {
  const onResult = await renderPicker({ isTypedNameAllowed: true });

  fireEvent.changeText(screen.getByRole("searchbox"), "Zwergpython ");
  fireEvent.press(screen.getByText("„Zwergpython“ verwenden"));

  await waitFor(() => expect(onResult).toHaveBeenCalledWith("Zwergpython"));
});

test("a typed name is not offered elsewhere", async () => {
  await renderPicker();

  fireEvent.changeText(screen.getByRole("searchbox"), "Zwergpython");

  expect(screen.queryByText("„Zwergpython“ verwenden")).toBeNull();
});
