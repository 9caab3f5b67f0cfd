import { router, type Href } from "expo-router";

import { showUpgradePrompt } from "@/hooks/billing/upgrade-prompt";
import { useAccount } from "@/hooks/use-account";

import { useAnimals } from "./use-animals";

type AnimalQuotaResult = {
  freeSlotCount: number;
  openWithinQuota: (href: Href, addedCount?: number) => void;
};

export function useAnimalQuota(): AnimalQuotaResult {
  const limit = useAccount().limits.animals ?? Infinity;
  const { animals = [] } = useAnimals();
  // Negative after a downgrade that left more animals than the limit.
  const freeSlotCount = limit - animals.filter((animal) => !animal.archived).length;

  /** Opens a form that adds `addedCount` animals, or the upgrade prompt if saving it would fail. */
  function openWithinQuota(href: Href, addedCount = 1): void {
    if (addedCount > freeSlotCount) showUpgradePrompt("animals");
    else router.navigate(href);
  }

  return { freeSlotCount, openWithinQuota };
}
