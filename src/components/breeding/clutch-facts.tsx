import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { ClutchDetail } from "@/api/generated";
import { Columns } from "@/components/ui/columns";
import { FactTile } from "@/components/ui/fact-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { spacing } from "@/constants/theme";
import { getClutchKind } from "@/utils/breeding";
import { formatCalendarDate } from "@/utils/format-date";
import { formatDecimal, formatTemperature } from "@/utils/format-number";

/** Below this screen width, a third of the row is too narrow for "Befruchtet". */
const MIN_WIDTH_FOR_EQUAL_TILES = 384;

function TileRow({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_WIDTH_FOR_EQUAL_TILES) return <Columns>{children}</Columns>;

  return <View style={styles.wrappingRow}>{children}</View>;
}

export function ClutchFacts({ clutch }: { clutch: ClutchDetail }): ReactElement {
  const { t } = useTranslation();
  const { eggs, fertile, hatchedCount, incubTempC, isLitter, laidDate, mating } = clutch;
  const openEditor = () => router.navigate(`/clutches/${clutch.id}/edit`);

  return (
    <>
      {eggs !== null && fertile !== null && (
        <TileRow>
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
        </TileRow>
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

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
