import { AppState } from "react-native";

/** Calls `listener` whenever the app returns to the foreground. Returns its removal function. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (status) => {
    if (status === "active") listener();
  });
  return () => subscription.remove();
}
