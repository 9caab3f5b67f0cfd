import { useRouter, type Href } from "expo-router";

import { showUpgradePrompt } from "@/hooks/billing/upgrade-prompt";
import { useAccount } from "@/hooks/use-account";

/** Without Pro, the `open…` functions show the upgrade prompt instead of a form that would fail. */
export function useBreedingAccess() {
  const router = useRouter();
  const isPro = useAccount().tier === "pro";

  function openForm(href: Href): void {
    if (isPro) router.push(href);
    else showUpgradePrompt("breeding");
  }

  return {
    isPro,
    openNewMating: () => openForm("/matings/new"),
    openMatingSelection: () => openForm("/clutches/new"),
    openNewClutch: (matingId: string) =>
      openForm({ pathname: "/clutches/new", params: { matingId } }),
    showProPlan: () => router.push({ pathname: "/account/subscription", params: { tier: "pro" } }),
  };
}
