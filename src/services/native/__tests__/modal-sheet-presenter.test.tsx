import { act, fireEvent } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createAnimal, mockAnimals } from "@/testing/factories/animals";
import { renderApp } from "@/testing/render-app";

import { modalSheetPresenter } from "../modal-sheet-presenter";

const dialogs = { confirm: jest.fn().mockResolvedValue(false), showMenu: jest.fn() };

async function renderWeightInput() {
  const animal = createAnimal();
  mockAnimals([animal]);
  await renderApp(`/sheets/new-record?animalId=${animal.id}&kind=weight`, {
    services: { sheetPresenter: modalSheetPresenter, dialogs },
  });
  return screen.findByLabelText("Gewicht");
}

async function dragSheet(translationY: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId("sheet-drag"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY },
    ]);
    await jest.advanceTimersByTimeAsync(50);
  });
}

test("a long drag closes the sheet", async () => {
  await renderWeightInput();

  await dragSheet(200);

  expect(screen).toHavePathname("/");
});

test("a short drag leaves the sheet open", async () => {
  await renderWeightInput();

  await dragSheet(20);

  expect(screen).toHavePathname("/sheets/new-record");
});

test("a drag keeps the typed text if the user declines to discard it", async () => {
  const input = await renderWeightInput();
  await act(async () => fireEvent.changeText(input, "120"));

  await dragSheet(200);

  expect(dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText("Gewicht")).toHaveDisplayValue("120");
});
