import type { SpeciesGroup } from "@/api/generated";
import { i18n } from "@/i18n";

import type { ScheduledAnimal } from "./feeding-schedule";
import { selectRecords } from "./records";
import { sortByText } from "./text-search";

export type Portion = { food: string; count: number };

const MAX_SUGGESTION_COUNT = 8;

/** "2 × Maus" */
export function formatPortion({ food, count }: Portion): string {
  return `${count} × ${food}`;
}

export function getLastPortion(animal: ScheduledAnimal): Portion | null {
  const [feeding] = selectRecords(animal.recentRecords, "feeding");
  return feeding ? { food: feeding.food, count: feeding.count } : null;
}

/** Adds up the counts of each food, ignoring letter case. The largest total comes first. */
export function sumPortions(portions: Portion[]): Portion[] {
  const totalsByKey = new Map<string, Portion>();
  for (const { food, count } of portions) {
    const key = food.toLowerCase();
    const total = totalsByKey.get(key) ?? { food, count: 0 };
    totalsByKey.set(key, { ...total, count: total.count + count });
  }
  const totals = sortByText([...totalsByKey.values()], (total) => total.food);
  return totals.sort((first, second) => second.count - first.count);
}

function listCommonFoodKeys(group: SpeciesGroup | undefined) {
  if (group === "snake") return ["mouse", "rat", "pinky"] as const;
  if (group === "tortoise") return ["herbs", "hay"] as const;
  if (group === "turtle" || group === "salamander") return ["pellets", "earthworm"] as const;
  if (group === "agama" || group === "iguana") return ["herbs", "cricket", "locust"] as const;
  return ["cricket", "roach", "locust"] as const;
}

/** Suggests the earlier foods of `animals`, then those common for their groups. */
export function suggestFoods(animals: ScheduledAnimal[]): string[] {
  const earlierFoods = animals
    .flatMap((animal) => selectRecords(animal.recentRecords, "feeding"))
    .map((feeding) => feeding.food);
  const commonFoods = [...new Set(animals.map((animal) => animal.species?.group))]
    .flatMap(listCommonFoodKeys)
    .map((key) => i18n.t(`records.foods.${key}`));
  return [...new Set([...earlierFoods, ...commonFoods])].slice(0, MAX_SUGGESTION_COUNT);
}
