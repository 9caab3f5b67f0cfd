import { createPersistedObservable } from "./storage";

export const ANIMAL_SORT_ORDERS = ["name", "due", "species", "newest"] as const;

export type AnimalSortOrder = (typeof ANIMAL_SORT_ORDERS)[number];

interface AnimalSettings {
  layout: "grid" | "list";
  sortOrder: AnimalSortOrder;
  isReminderEnabled: boolean;
  reminderHour: number;
  hasUsedLongPress: boolean;
}

export const animalSettings$ = createPersistedObservable<AnimalSettings>("animal-settings", {
  layout: "grid",
  sortOrder: "name",
  isReminderEnabled: false,
  reminderHour: 18,
  hasUsedLongPress: false,
});
