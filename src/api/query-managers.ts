import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import { connection$ } from "@/state/connection";

/** Makes TanStack Query refetch when the app returns to the foreground or regains a network. */
export function connectQueryManagers(): void {
  AppState.addEventListener("change", (status) => focusManager.setFocused(status === "active"));
  addNetworkStateListener(({ isConnected = true }) => {
    connection$.hasNetwork.set(isConnected);
    onlineManager.setOnline(isConnected);
  });
}
