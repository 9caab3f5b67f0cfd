import { act, screen } from "@testing-library/react-native";

import { ToastHost } from "@/components/ui/toast";
import { showToast } from "@/state/toast";
import { renderWithProviders } from "@/testing/render";

beforeEach(() => jest.useFakeTimers());

it("hides a toast after its timeout", async () => {
  renderWithProviders(<ToastHost />);
  await act(async () => showToast("Gespeichert"));

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.queryByText("Gespeichert")).not.toBeOnTheScreen();
});

it("restarts the timeout for a new toast", async () => {
  renderWithProviders(<ToastHost />);
  await act(async () => showToast("Gespeichert"));
  await act(() => jest.advanceTimersByTimeAsync(2000));

  await act(async () => showToast("Gelöscht"));
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.getByText("Gelöscht")).toBeOnTheScreen();
});
