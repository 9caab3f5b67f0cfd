import type { Language } from "@/api/generated";

import { createPersistedObservable } from "./storage";

interface Settings {
  appearance: "system" | "light" | "dark";
  language: "system" | Language;
}

export const settings$ = createPersistedObservable<Settings>("settings", {
  appearance: "system",
  language: "system",
});
