import { fireEvent, screen } from "@testing-library/react-native";
import { AxiosError, type AxiosResponse } from "axios";

import { AppText } from "@/components/ui/app-text";
import { QueryView } from "@/components/ui/query-view";
import { renderWithProviders } from "@/testing/render";

function createHttpError(status: number) {
  return new AxiosError("Request failed", undefined, undefined, undefined, {
    status,
  } as AxiosResponse);
}

function renderQueryView(state: { data?: string; error?: Error; isPaused?: boolean }) {
  const query = {
    data: undefined,
    error: null,
    isPaused: false,
    isFetching: false,
    refetch: jest.fn(),
    ...state,
  };
  renderWithProviders(<QueryView query={query}>{(name) => <AppText>{name}</AppText>}</QueryView>);
  return query;
}

it("shows a skeleton until the data arrives", () => {
  renderQueryView({});

  expect(screen.getByLabelText("Wird geladen")).toBeOnTheScreen();
});

it("keeps showing cached data after a failed refetch", () => {
  renderQueryView({ data: "Nala", error: createHttpError(500) });

  expect(screen.getByText("Nala")).toBeOnTheScreen();
});

it("replaces cached data that the server no longer finds", async () => {
  renderQueryView({ data: "Nala", error: createHttpError(404) });

  expect(await screen.findByText("Nicht gefunden")).toBeOnTheScreen();
});

it("shows the offline state for a paused query without data", async () => {
  renderQueryView({ isPaused: true });

  expect(await screen.findByText("Keine Verbindung")).toBeOnTheScreen();
});

it("refetches when the user retries after an error", async () => {
  const query = renderQueryView({ error: createHttpError(500) });

  fireEvent.press(await screen.findByRole("button", { name: "Erneut versuchen" }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});
