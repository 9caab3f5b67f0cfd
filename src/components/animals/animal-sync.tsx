import { useValue } from "@legendapp/state/react";
import { useQuery } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";

import { animalSyncOptions, syncAnimals } from "@/hooks/animals/animal-sync";
import { useFeedingReminders } from "@/hooks/animals/use-feeding-reminders";
import { useAccount } from "@/hooks/use-account";
import { animalSettings$ } from "@/state/animal-settings";

function FeedingReminders(): null {
  useFeedingReminders();
  return null;
}

/** Keeps the offline copy and the reminders current, also before the animals tab is opened. */
export function AnimalSync(): ReactNode {
  const animalLimit = useAccount().limits.animals;
  const isReminderEnabled = useValue(animalSettings$.isReminderEnabled);
  useQuery(animalSyncOptions);

  // The limit decides which animals are writable.
  useEffect(() => void syncAnimals(), [animalLimit]);

  return isReminderEnabled && <FeedingReminders />;
}
