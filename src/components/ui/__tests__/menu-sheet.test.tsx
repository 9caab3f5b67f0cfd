import { act, fireEvent, screen } from "@testing-library/react-native";

import { MenuSheetHost, showMenuSheet } from "@/components/ui/menu-sheet";
import { endSession } from "@/state/session";
import { renderWithProviders } from "@/testing/render";
import { startTestSession } from "@/testing/session";

async function openMenu() {
  const onSelect = jest.fn();
  const onCancel = jest.fn();
  renderWithProviders(<MenuSheetHost />);
  await act(async () =>
    showMenuSheet({ actions: [{ label: "Melden", icon: "flag-outline", onSelect }], onCancel }),
  );
  return { onSelect, onCancel };
}

it("runs only the selected action", async () => {
  const { onSelect, onCancel } = await openMenu();

  fireEvent.press(screen.getByRole("button", { name: "Melden" }));

  expect(onSelect).toHaveBeenCalledTimes(1);
  expect(onCancel).not.toHaveBeenCalled();
});

it("closes after a selection", async () => {
  await openMenu();

  fireEvent.press(screen.getByRole("button", { name: "Melden" }));

  expect(screen.queryByText("Melden")).not.toBeOnTheScreen();
});

it("reports a cancellation", async () => {
  const { onCancel } = await openMenu();

  fireEvent.press(screen.getByRole("button", { name: "Abbrechen" }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it("closes when the session ends", async () => {
  startTestSession("own-user");
  await openMenu();

  await act(async () => endSession());

  expect(screen.queryByText("Melden")).not.toBeOnTheScreen();
});
