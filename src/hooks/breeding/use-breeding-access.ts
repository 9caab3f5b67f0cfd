import { router, type Href } from "expo-router";

import { showUpgradePrompt } from "@/hooks/billing/upgrade-prompt";
import { useAccount } from "@/hooks/use-account";

type BreedingAccessResult = {
  isPro: boolean;
  openNewMating: () => void;
  openMatingSelection: () => void;
  openNewClutch: (matingId: string) => void;
  showProPlan: () => void;
};

/** Without Pro, the `open…` functions show the upgrade prompt instead of a form that would fail. */
export function useBreedingAccess(): BreedingAccessResult {
  const isPro = useAccount().tier === "pro";

  function openForm(href: Href): void {
    if (isPro) router.navigate(href);
    else showUpgradePrompt("breeding");
  }

  return {
    isPro,
    openNewMating: () => openForm("/matings/new"),
    openMatingSelection: () => openForm("/clutches/new"),
    openNewClutch: (matingId: string) =>
      openForm({ pathname: "/clutches/new", params: { matingId } }),
    showProPlan: () =>
      router.navigate({ pathname: "/account/subscription", params: { tier: "pro" } }),
  };
}
