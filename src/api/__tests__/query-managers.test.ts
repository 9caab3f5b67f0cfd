import { waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { connection$ } from "@/state/connection";

import { connectQueryManagers } from "../query-managers";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

test("a network that returned without an event is found in the foreground", async () => {
  const addListener = jest.spyOn(AppState, "addEventListener");
  connection$.hasNetwork.set(false);
  connectQueryManagers();

  addListener.mock.lastCall?.[1]("active");

  await waitFor(() => expect(connection$.hasNetwork.peek()).toBe(true));
});
