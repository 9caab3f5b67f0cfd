import { useValue } from "@legendapp/state/react";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useToday } from "@/hooks/use-today";
import type { Reminder } from "@/services/push";
import { useServices } from "@/services/services-context";
import { animalSettings$ } from "@/state/animal-settings";

import { planFeedingReminders } from "./feeding-reminders";
import { useScheduledAnimals } from "./use-scheduled-animals";

/** A feeding round changes the animals many times in a row. */
const RESCHEDULE_DELAY_MS = 300;

/** Keeps the reminders on the phone in step with the due dates. */
export function useFeedingReminders(): void {
  const { push, crashReporter } = useServices();
  const { animals } = useScheduledAnimals();
  const hour = useValue(animalSettings$.reminderHour);
  const today = useToday();

  const { mutate: replaceReminders } = useMutation({
    // Mutations of one scope run in sequence, so an older plan cannot outlive a newer one.
    scope: { id: "feeding-reminders" },
    mutationFn: async (reminders: Reminder[]) => {
      await push.cancelReminders();
      await Promise.all(reminders.map((reminder) => push.scheduleReminder(reminder)));
    },
    onError: (error) => crashReporter.reportError(error),
  });

  useEffect(() => {
    if (!animals) return;
    const timer = setTimeout(
      () => replaceReminders(planFeedingReminders(animals, today, hour)),
      RESCHEDULE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [animals, today, hour, replaceReminders]);
}
