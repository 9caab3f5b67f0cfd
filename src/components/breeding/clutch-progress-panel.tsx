import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ClutchDetail } from "@/api/generated";
import { Illustration } from "@/components/illustrations/illustration";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { spacing } from "@/constants/theme";
import { useToday } from "@/hooks/use-today";
import { getAnimalIllustration } from "@/utils/animal";
import { formatOutcome } from "@/utils/breeding";
import { countDays } from "@/utils/epoch-day";
import { formatDayAndMonth, formatLongDate } from "@/utils/format-date";
import { formatCountdown, formatHatchWindow, getHatchProgress } from "@/utils/hatch-progress";
import { joinDetails } from "@/utils/join-text";

import { HatchRing } from "./hatch-ring";

export function ClutchProgressPanel({ clutch }: { clutch: ClutchDetail }): ReactElement {
  return (
    <Panel accessible style={styles.panel}>
      {clutch.status === "incubating" ? (
        <Incubation clutch={clutch} />
      ) : (
        <Outcome clutch={clutch} />
      )}
    </Panel>
  );
}

function Incubation({ clutch }: { clutch: ClutchDetail }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { laidDate, hatchWindow, reminderDate } = clutch;

  return (
    <>
      <AppText variant="caption">{t("breeding.detail.window")}</AppText>
      <HatchRing
        progress={hatchWindow && getHatchProgress(laidDate, hatchWindow, today)}
        title={t("breeding.detail.day", { day: countDays(laidDate, today) })}
        subtitle={
          hatchWindow ? formatCountdown(hatchWindow, today) : t("breeding.detail.sinceLaying")
        }
      />
      <View style={styles.footer}>
        <AppText variant="figure" align="center" style={styles.window}>
          {hatchWindow ? formatHatchWindow(hatchWindow) : t("breeding.detail.noPrediction")}
        </AppText>
        {!hatchWindow && (
          <AppText variant="secondary" align="center">
            {t("breeding.clutch.noPredictionReason")}
          </AppText>
        )}
        {!!reminderDate && (
          <View style={styles.reminder}>
            <Icon name="bell-outline" size={15} color="textSecondary" />
            <AppText variant="secondary" style={styles.reminderText}>
              {t("breeding.detail.reminder", { date: formatDayAndMonth(reminderDate) })}
            </AppText>
          </View>
        )}
      </View>
    </>
  );
}

function Outcome({ clutch }: { clutch: ClutchDetail }): ReactElement {
  const { t } = useTranslation();
  const { laidDate, hatchDate, hatchWindow, isLitter, mating, status } = clutch;
  const successIllustration = isLitter ? getAnimalIllustration(mating) : "egg";

  return (
    <>
      <Illustration name={status === "failed" ? "terrarium" : successIllustration} size={132} />
      <AppText variant="detailTitle" align="center">
        {formatOutcome(clutch)}
      </AppText>
      <View style={styles.footer}>
        {!!hatchDate && !isLitter && (
          <AppText variant="secondary" align="center">
            {t("breeding.detail.hatchedAfter", {
              date: formatLongDate(hatchDate),
              count: countDays(laidDate, hatchDate),
            })}
          </AppText>
        )}
        <AppText variant="secondary" align="center">
          {hatchWindow
            ? t("breeding.detail.predicted", { window: formatHatchWindow(hatchWindow) })
            : joinDetails(
                isLitter && t("breeding.litter.liveBearing"),
                t("breeding.detail.noPrediction"),
              )}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center" },
  footer: { alignItems: "center", gap: 2 },
  window: { fontSize: 18, lineHeight: 24 },
  reminder: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  reminderText: { flexShrink: 1 },
});
