import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { BillingPlan } from "@/services/billing";
import { formatPlanPrice } from "@/utils/plans";

type PurchaseBarProps = { plan: BillingPlan; isPurchasing: boolean; onPurchase: () => void };

export function PurchaseBar({ plan, isPurchasing, onPurchase }: PurchaseBarProps): ReactElement {
  const { t } = useTranslation();

  if (!plan.isPurchasable) {
    return (
      <BottomBar>
        <Notice
          tone="info"
          title={t("billing.unavailable.title")}
          message={t("billing.unavailable.message")}
        />
      </BottomBar>
    );
  }

  return (
    <BottomBar>
      <Button
        label={t("billing.purchase", {
          plan: t(`billing.tiers.${plan.tier}`),
          price: formatPlanPrice(plan),
        })}
        isLoading={isPurchasing}
        onPress={onPurchase}
      />
      <AppText variant="secondary" align="center">
        {t(`billing.renewal.${plan.period}`)}
      </AppText>
    </BottomBar>
  );
}
