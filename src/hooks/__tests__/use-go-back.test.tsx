import { router, Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Button } from "react-native";

import { useGoBack } from "../use-go-back";

const SAVE_DURATION_MS = 5_000;

function SlowEditor() {
  const goBack = useGoBack();
  return <Button title="Speichern" onPress={() => setTimeout(goBack, SAVE_DURATION_MS)} />;
}

function startSaving() {
  renderRouter({
    _layout: () => <Stack />,
    index: () => null,
    list: () => null,
    editor: SlowEditor,
  });
  act(() => router.navigate("/list"));
  act(() => router.navigate("/editor"));
  fireEvent.press(screen.getByRole("button"));
}

test("closes the caller's route", () => {
  startSaving();

  act(() => jest.advanceTimersByTime(SAVE_DURATION_MS));

  expect(screen).toHavePathname("/list");
});

test("closes no other route after the user has left", () => {
  startSaving();
  act(() => router.back());

  act(() => jest.advanceTimersByTime(SAVE_DURATION_MS));

  expect(screen).toHavePathname("/list");
});
