import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { TierBadge } from "@/components/ui/tier-badge";
import type { TierLimit } from "@/hooks/billing/upgrade-prompt";
import { useUpgradePrompt } from "@/hooks/billing/use-upgrade-prompt";
import { useGoBack } from "@/hooks/use-go-back";

const ICONS_BY_LIMIT: Record<TierLimit, IconName> = {
  listings: "tag-multiple-outline",
  photos: "image-multiple-outline",
  animals: "paw-outline",
  boosts: "rocket-launch-outline",
  breeding: "egg-outline",
};

export function UpgradeSheet(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const prompt = useUpgradePrompt();
  if (!prompt) return <Redirect href="/" />;
  const { limit, allowance, offers } = prompt;

  return (
    <Sheet
      title={t(`billing.upgrade.${limit}.title`)}
      footer={<Button label={t("billing.upgrade.dismiss")} variant="secondary" onPress={goBack} />}
    >
      <AppText color="textSecondary">
        {t(`billing.upgrade.${limit}.message`, { count: allowance ?? 0 })}
      </AppText>
      <ListGroup>
        {offers.map(({ tier, benefit }) => (
          <ListRow
            key={tier}
            leading={<IconDisc icon={ICONS_BY_LIMIT[limit]} />}
            title={t(`billing.benefits.${benefit}`)}
            subtitle={t(`billing.audience.${tier}`)}
            trailing={<TierBadge tier={tier} />}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
