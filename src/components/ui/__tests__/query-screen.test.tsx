import { screen } from "@testing-library/react-native";

import { QueryScreen } from "@/components/ui/query-screen";
import { connection$ } from "@/state/connection";
import { renderWithProviders } from "@/testing/render";

function renderWithoutData(error: Error | null) {
  const query = { data: undefined, error, isPaused: false, isFetching: false, refetch: jest.fn() };
  renderWithProviders(
    <QueryScreen query={query} title="Verpaarung bearbeiten">
      {() => null}
    </QueryScreen>,
  );
}

it.each([
  ["while loading", null],
  ["after a failure", new Error("Request failed")],
])("shows its title %s", async (_state, error) => {
  renderWithoutData(error);

  expect(await screen.findByRole("heading", { name: "Verpaarung bearbeiten" })).toBeOnTheScreen();
});

it("mentions no cached content in the offline banner", async () => {
  connection$.isServerReachable.set(false);

  renderWithoutData(null);

  expect(await screen.findByText("Du bist offline.")).toBeOnTheScreen();
});
