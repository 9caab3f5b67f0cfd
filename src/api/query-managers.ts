import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

import { connection$ } from "@/state/connection";

function applyNetworkState({ isConnected = true }: NetworkState): void {
  connection$.hasNetwork.set(isConnected);
  onlineManager.setOnline(isConnected);
}

/** Makes TanStack Query refetch when the app returns to the foreground or regains a network. */
export function connectQueryManagers(): void {
  addNetworkStateListener(applyNetworkState);
  AppState.addEventListener("change", (status) => {
    focusManager.setFocused(status === "active");
    // Android hides the network from a background app, and sends no event when that ends.
    if (status === "active" && !connection$.hasNetwork.peek()) {
      void getNetworkStateAsync().then(applyNetworkState);
    }
  });
}
