import { router, type Href } from "expo-router";

import { showUpgradePrompt } from "@/hooks/billing/upgrade-prompt";
import { useAccount } from "@/hooks/use-account";

type BreedingAccessResult = {
  hasBreeding: boolean;
  openNewMating: () => void;
  openMatingSelection: () => void;
  openNewClutch: (matingId: string) => void;
  showProPlan: () => void;
};

/** Without `hasBreeding`, the `open…` functions show the upgrade prompt instead of the form. */
export function useBreedingAccess(): BreedingAccessResult {
  const { hasBreeding } = useAccount().limits;

  function openForm(href: Href): void {
    if (hasBreeding) router.navigate(href);
    else showUpgradePrompt("breeding");
  }

  return {
    hasBreeding,
    openNewMating: () => openForm("/matings/new"),
    openMatingSelection: () => openForm("/clutches/new"),
    openNewClutch: (matingId: string) =>
      openForm({ pathname: "/clutches/new", params: { matingId } }),
    showProPlan: () =>
      router.navigate({ pathname: "/account/subscription", params: { tier: "pro" } }),
  };
}
