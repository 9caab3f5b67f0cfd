import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { ScrollContent } from "@/components/ui/scroll-content";
import { spacing } from "@/constants/theme";
import { usePlans } from "@/hooks/billing/use-plans";
import { useBreedingAccess } from "@/hooks/breeding/use-breeding-access";
import { countDays } from "@/utils/epoch-day";
import { formatCountdown, getHatchProgress } from "@/utils/hatch-progress";
import { joinDetails } from "@/utils/join-text";
import { formatPlanPrice } from "@/utils/plans";

import { HatchRing } from "./hatch-ring";

const EXAMPLE = {
  laidDate: "2026-06-01",
  hatchWindow: { start: "2026-07-26", end: "2026-08-05" },
  today: "2026-07-14",
};

const BENEFITS = [
  { name: "matings", icon: "heart-outline" },
  { name: "prediction", icon: "bell-outline" },
  { name: "profiles", icon: "family-tree" },
  { name: "listings", icon: "tag-multiple-outline" },
] as const;

export function BreedingUpgrade(): ReactElement {
  const { t } = useTranslation();
  const { showProPlan } = useBreedingAccess();
  const plan = usePlans().data?.find(({ limits }) => limits.hasBreeding);
  const { laidDate, hatchWindow, today } = EXAMPLE;

  return (
    <ScrollContent gap={spacing.md}>
      <Panel style={styles.hero}>
        <Pill label={t("breeding.upgrade.example")} style={styles.exampleLabel} />
        <HatchRing
          progress={getHatchProgress(laidDate, hatchWindow, today)}
          title={t("breeding.detail.day", { day: countDays(laidDate, today) })}
          subtitle={formatCountdown(hatchWindow, today)}
        />
        <AppText role="heading" variant="title" align="center">
          {t("breeding.upgrade.title")}
        </AppText>
        <AppText variant="secondary" align="center">
          {joinDetails(t("billing.upgrade.breeding.title"), plan && formatPlanPrice(plan))}
        </AppText>
        <Button label={t("breeding.upgrade.action")} onPress={showProPlan} style={styles.button} />
      </Panel>
      <ListGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconDisc icon={icon} />}
            title={t(`breeding.upgrade.${name}.title`)}
            subtitle={t(`breeding.upgrade.${name}.message`)}
          />
        ))}
      </ListGroup>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: spacing.xs, paddingTop: spacing.xl },
  exampleLabel: { position: "absolute", top: spacing.md, left: spacing.md },
  button: { alignSelf: "stretch", marginTop: spacing.sm },
});
