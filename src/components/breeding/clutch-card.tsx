import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ClutchItem } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { useToday } from "@/hooks/use-today";
import { getAnimalSpeciesName } from "@/utils/animal";
import { formatOutcome, getClutchBadge, getClutchTitle, getPairName } from "@/utils/breeding";
import { countDays } from "@/utils/epoch-day";
import { formatCalendarDate, formatShortDayAndMonth } from "@/utils/format-date";
import {
  formatCountdown,
  formatHatchWindow,
  getCountdownTone,
  getHatchProgress,
} from "@/utils/hatch-progress";
import { joinDetails } from "@/utils/join-text";

import { HatchBar } from "./hatch-bar";
import { ParentPhotos } from "./parent-photos";

type ClutchCardProps = {
  clutch: ClutchItem;
  /** Set to false on a screen that already shows the parents. */
  hasParents?: boolean;
};

export function ClutchCard({ clutch, hasParents = true }: ClutchCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isStacked = useIsNarrowScreen() || isLargeText;
  const { id, mating, status } = clutch;
  const details = [getClutchTitle(clutch), getAnimalSpeciesName(mating)];

  return (
    <Panel
      isPadded={false}
      onPress={() => router.navigate({ pathname: "/clutches/[id]", params: { id } })}
    >
      <View style={styles.header}>
        {hasParents && <ParentPhotos mating={mating} />}
        <View style={styles.names}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {hasParents ? getPairName(mating) : getClutchTitle(clutch)}
          </AppText>
          {hasParents && (
            <AppText variant="secondary" numberOfLines={isStacked ? 2 : 1}>
              {isStacked ? details.join("\n") : joinDetails(...details)}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </View>
      <View style={styles.body}>
        {status === "incubating" ? <Incubation clutch={clutch} /> : <Outcome clutch={clutch} />}
      </View>
    </Panel>
  );
}

function Incubation({ clutch }: { clutch: ClutchItem }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { laidDate, hatchWindow, eggs } = clutch;
  const summary = joinDetails(
    t("breeding.detail.day", { day: countDays(laidDate, today) }),
    t("breeding.detail.eggCount", { count: eggs ?? 0 }),
  );

  if (!hatchWindow) {
    return (
      <View style={styles.line}>
        <AppText variant="secondary">{summary}</AppText>
        <Pill label={t("breeding.detail.noPrediction")} />
      </View>
    );
  }

  return (
    <>
      <View style={styles.line}>
        <AppText variant="figureSmall" color="text">
          {formatHatchWindow(hatchWindow, formatShortDayAndMonth)}
        </AppText>
        <Pill
          label={formatCountdown(hatchWindow, today)}
          tone={getCountdownTone(hatchWindow, today)}
        />
      </View>
      <HatchBar {...getHatchProgress(laidDate, hatchWindow, today)} />
      <AppText variant="secondary">{summary}</AppText>
    </>
  );
}

function Outcome({ clutch }: { clutch: ClutchItem }): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant="secondary">
        {joinDetails(
          formatOutcome(clutch),
          formatCalendarDate(clutch.hatchDate ?? clutch.laidDate),
        )}
      </AppText>
      <Pill {...getClutchBadge(clutch)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.rowInset,
    paddingVertical: spacing.md,
  },
  names: { flex: 1 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.rowInset, paddingBottom: spacing.md },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
