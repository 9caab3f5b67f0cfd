import { createPersistedObservable } from "./storage";

export interface Settings {
  appearance: "system" | "light" | "dark";
  language: "system" | "de" | "en";
}

export const settings$ = createPersistedObservable<Settings>("settings", {
  appearance: "system",
  language: "system",
});
