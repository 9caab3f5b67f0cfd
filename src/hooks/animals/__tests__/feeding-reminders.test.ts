import { createAnimal } from "@/testing/factories/animals";

import { planFeedingReminders } from "../feeding-reminders";

function planRemindersAtNoon(daysUntilDueValues: number[], hour: number) {
  jest.useFakeTimers({ now: new Date(2026, 2, 27, 12) });
  const animals = daysUntilDueValues.map((daysUntilDue) => ({
    ...createAnimal(),
    isReadOnly: false,
    daysUntilDue,
  }));
  return planFeedingReminders(animals, "2026-03-27", hour);
}

test("the first reminder comes on the due date in local time", () => {
  expect(planRemindersAtNoon([2], 18)[0]?.time).toEqual(new Date(2026, 2, 29, 18));
});

test("a time that has passed today is skipped", () => {
  expect(planRemindersAtNoon([0], 9)[0]?.time).toEqual(new Date(2026, 2, 28, 9));
});

test("each reminder counts the animals due by its day", () => {
  const bodies = planRemindersAtNoon([-1, 1], 18).map((reminder) => reminder.body);

  expect(bodies.slice(0, 2)).toEqual(["Ein Tier ist heute dran.", "2 Tiere sind heute dran."]);
});
