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

/** Follows the setting and the device, whose language Android changes without restarting the app. */
export function updateLanguage(): void {
  const language = getLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

settings$.language.onChange(updateLanguage);
