import { Redirect, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Tier } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { TierBadge } from "@/components/ui/tier-badge";
import type { TierLimit } from "@/hooks/billing/upgrade-prompt";
import { useUpgradePrompt } from "@/hooks/billing/use-upgrade-prompt";
import { useGoBack } from "@/hooks/use-go-back";
import { formatPlanPrice } from "@/utils/plans";

const ICONS_BY_LIMIT: Record<TierLimit, IconName> = {
  listings: "tag-multiple-outline",
  photos: "image-multiple-outline",
  animals: "paw-outline",
  boosts: "rocket-launch-outline",
  breeding: "egg-outline",
};

function openSubscription(tier: Tier): void {
  router.replace({ pathname: "/account/subscription", params: { tier } });
}

export function UpgradeSheet(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const prompt = useUpgradePrompt();
  if (!prompt) return <Redirect href="/" />;
  const { limit, allowance, offers, isLoading } = prompt;
  const nextTier = offers[0]?.plan.tier;

  return (
    <Sheet
      title={t(`billing.upgrade.${limit}.title`, { count: allowance ?? 0 })}
      footer={
        nextTier ? (
          <Button label={t("billing.upgrade.compare")} onPress={() => openSubscription(nextTier)} />
        ) : (
          <Button label={t("billing.upgrade.dismiss")} variant="secondary" onPress={goBack} />
        )
      }
    >
      <AppText color="textSecondary">
        {t(`billing.upgrade.${limit}.message`, { count: allowance ?? 0 })}
      </AppText>
      {isLoading && <SkeletonList rowCount={2} />}
      {offers.length > 0 && (
        <ListGroup>
          {offers.map(({ plan, benefit }) => (
            <ListRow
              key={plan.tier}
              leading={<IconDisc icon={ICONS_BY_LIMIT[limit]} />}
              title={benefit}
              subtitle={formatPlanPrice(plan)}
              accessory={<TierBadge tier={plan.tier} />}
              hasChevron
              onPress={() => openSubscription(plan.tier)}
            />
          ))}
        </ListGroup>
      )}
      {offers.some(({ plan }) => !plan.isPurchasable) && (
        <AppText variant="secondary">{t("billing.unavailable.message")}</AppText>
      )}
    </Sheet>
  );
}
