import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LegalLinks } from "@/components/legal/legal-links";
import { Button } from "@/components/ui/button";
import { Columns } from "@/components/ui/columns";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { radii, spacing } from "@/constants/theme";
import { useSubscription } from "@/hooks/billing/use-subscription";

import { CurrentPlanCard } from "./current-plan-card";
import { PlanComparison } from "./plan-comparison";
import { PlanTile } from "./plan-tile";
import { PurchaseBar } from "./purchase-bar";
import { SubscriptionTerms } from "./subscription-terms";

const TILE_SKELETON = <Skeleton height={142} radius={radii.panel} />;

const SKELETON = (
  <ScrollContent gap={spacing.lg}>
    <Skeleton height={86} radius={radii.tile} />
    <Columns>
      {TILE_SKELETON}
      {TILE_SKELETON}
      {TILE_SKELETON}
    </Columns>
    <Skeleton height={304} radius={radii.panel} />
    <SkeletonList rowCount={2} hasThumbnail={false} />
  </ScrollContent>
);

export function SubscriptionScreen({ initialTier }: { initialTier?: string }): ReactElement {
  const { t } = useTranslation();
  const { query, upgrades, selectedPlan, selectTier, purchase, restore } =
    useSubscription(initialTier);

  return (
    <Screen>
      <ScreenHeader title={t("billing.title")} />
      <QueryView query={query} skeleton={SKELETON}>
        {({ plans, entitlement }) => (
          <ScrollContent gap={spacing.lg} onRefresh={query.refetch}>
            <CurrentPlanCard entitlement={entitlement} />
            <Columns>
              {plans.map((plan) => (
                <PlanTile
                  key={plan.tier}
                  plan={plan}
                  isSelected={plan === selectedPlan}
                  onSelect={() => selectTier(plan.tier)}
                />
              ))}
            </Columns>
            {selectedPlan && <PlanComparison plans={plans} selectedPlan={selectedPlan} />}
            <SubscriptionTerms />
            <Button
              label={t("billing.restore.action")}
              icon="restore"
              variant="secondary"
              isLoading={restore.isPending}
              onPress={() => restore.mutate()}
            />
            <LegalLinks pages={["terms", "privacy"]} />
          </ScrollContent>
        )}
      </QueryView>
      {selectedPlan && upgrades.includes(selectedPlan) && (
        <PurchaseBar
          plan={selectedPlan}
          isPurchasing={purchase.isPending}
          onPurchase={() => purchase.mutate(selectedPlan)}
        />
      )}
    </Screen>
  );
}
