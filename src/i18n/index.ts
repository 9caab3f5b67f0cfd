import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import type { Language } from "@/api/generated";
import { settings$ } from "@/state/settings";

import { de } from "./locales/de";
import { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof de };
  }
}

/** Returns German unless the user or the device selects English. */
export function getLanguage(): Language {
  const language = settings$.language.peek();
  if (language !== "system") {
    return language;
  }
  return getLocales()[0].languageCode === "en" ? "en" : "de";
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getLanguage(),
  fallbackLng: "de",
  resources: { de: { translation: de }, en: { translation: en } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

settings$.language.onChange(() => void i18n.changeLanguage(getLanguage()));
