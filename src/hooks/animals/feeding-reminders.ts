import { addDays } from "date-fns/addDays";
import { setHours } from "date-fns/setHours";

import { i18n } from "@/i18n";
import type { Reminder } from "@/services/push";
import { parseCalendarDate } from "@/utils/calendar-date";
import { isDue, type ScheduledAnimal } from "@/utils/feeding-schedule";

const REMINDER_DAY_COUNT = 30;

/** Plans one reminder for each coming day on which an animal is due, if none is fed until then. */
export function planFeedingReminders(
  animals: ScheduledAnimal[],
  today: string,
  hour: number,
): Reminder[] {
  const reminders: Reminder[] = [];
  for (let dayOffset = 0; dayOffset < REMINDER_DAY_COUNT; dayOffset++) {
    const count = animals.filter((animal) => isDue(animal, dayOffset)).length;
    const time = setHours(addDays(parseCalendarDate(today), dayOffset), hour);
    if (count > 0 && time > new Date()) {
      reminders.push({
        id: `feeding-${time.getTime()}`,
        title: i18n.t("animals.reminder.notificationTitle"),
        body: i18n.t("animals.reminder.notificationBody", { count }),
        time,
        payload: { type: "feeding_reminder" },
      });
    }
  }
  return reminders;
}
