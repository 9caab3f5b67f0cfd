import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ClutchDetail } from "@/api/generated";
import { Columns } from "@/components/ui/columns";
import { FactTile } from "@/components/ui/fact-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { getClutchKind } from "@/utils/breeding";
import { formatCalendarDate } from "@/utils/format-date";
import { formatDecimal, formatTemperature } from "@/utils/format-number";

export function ClutchFacts({ clutch }: { clutch: ClutchDetail }): ReactElement {
  const { t } = useTranslation();
  const { eggs, fertile, hatchedCount, incubTempC, isLitter, laidDate, mating } = clutch;
  const openEditor = () => router.navigate(`/clutches/${clutch.id}/edit`);

  return (
    <>
      {eggs !== null && fertile !== null && (
        <Columns>
          <FactTile
            label={t("breeding.detail.eggs")}
            value={formatDecimal(eggs)}
            onPress={openEditor}
          />
          <FactTile
            label={t("breeding.detail.fertile")}
            value={formatDecimal(fertile)}
            onPress={openEditor}
          />
          <FactTile label={t("breeding.clutch.hatched")} value={formatDecimal(hatchedCount)} />
        </Columns>
      )}
      <ListGroup>
        <ListRow
          icon={isLitter ? "calendar-star" : "egg-outline"}
          title={t(`breeding.${getClutchKind(clutch)}.laid`)}
          value={formatCalendarDate(laidDate)}
          valueVariant="figure"
        />
        {incubTempC !== null && (
          <ListRow
            icon="thermometer"
            title={t("breeding.detail.temperature")}
            value={formatTemperature(incubTempC)}
            valueVariant="figure"
          />
        )}
        <ListRow
          icon="heart-outline"
          title={t("breeding.mating.title")}
          value={formatCalendarDate(mating.date)}
          valueVariant="figure"
        />
      </ListGroup>
    </>
  );
}
