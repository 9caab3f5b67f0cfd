import { act, screen } from "@testing-library/react-native";

import { ToastHost } from "@/components/ui/toast";
import { endSession } from "@/state/session";
import { showToast } from "@/state/toast";
import { renderWithProviders } from "@/testing/render";
import { startTestSession } from "@/testing/session";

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

it("hides a toast when the session ends", async () => {
  startTestSession("own-user");
  renderWithProviders(<ToastHost />);
  await act(async () => showToast("Nala gespeichert"));

  await act(async () => endSession());

  expect(screen.queryByText("Nala gespeichert")).not.toBeOnTheScreen();
});
