import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RecordKind } from "@/api/generated";
import { AnimalSheet } from "@/components/animals/animal-sheet";
import { AppText } from "@/components/ui/app-text";
import { Columns } from "@/components/ui/columns";
import { ListRow } from "@/components/ui/list-row";
import { Panel } from "@/components/ui/panel";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonLayout } from "@/components/ui/skeleton-layout";
import { radii, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { formatRelativeDay } from "@/utils/format-date";
import { formatWeight } from "@/utils/format-number";
import { joinLabels } from "@/utils/join-text";
import { selectRecords } from "@/utils/records";

import { RecordDisc } from "./record-disc";

const TILE_HEIGHT = 168;
const TILE_SKELETONS = { height: TILE_HEIGHT, columnCount: 2 };

type KindTileProps = { animalId: string; kind: RecordKind; hint: string | null | undefined };

function KindTile({ animalId, kind, hint }: KindTileProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isCompact = useIsNarrowScreen();
  const title = t(`records.${kind}.title`);
  const subtitle = hint ?? t("records.noEntry");
  const openForm = () =>
    router.replace({ pathname: "/sheets/new-record", params: { animalId, kind } });

  if (isLargeText) {
    return (
      <Panel isPadded={false}>
        <ListRow
          leading={<RecordDisc kind={kind} />}
          title={title}
          subtitle={subtitle}
          onPress={openForm}
        />
      </Panel>
    );
  }

  return (
    <Panel
      aria-label={joinLabels(title, subtitle)}
      onPress={openForm}
      style={[styles.tile, isCompact && styles.compactTile]}
    >
      <RecordDisc kind={kind} size={isCompact ? 40 : 62} />
      <View>
        <AppText variant="headline" align="center">
          {title}
        </AppText>
        <AppText variant="secondary" align="center">
          {subtitle}
        </AppText>
      </View>
    </Panel>
  );
}

export function AddRecordSheet({ animalId }: { animalId: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <AnimalSheet
      animalId={animalId}
      title={t("records.addTitle")}
      skeleton={<SkeletonLayout rows={[TILE_SKELETONS, TILE_SKELETONS]} />}
    >
      {(animal) => <KindPicker animal={animal} />}
    </AnimalSheet>
  );
}

function KindPicker({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { t } = useTranslation();
  const animalId = animal.id;
  const [weight] = selectRecords(animal.recentRecords, "weight");
  const [shedding] = selectRecords(animal.recentRecords, "shedding");

  return (
    <Sheet title={t("records.addTitle")} subtitle={t("records.addSubtitle", { name: animal.name })}>
      <View style={styles.grid}>
        <Columns>
          <KindTile
            animalId={animalId}
            kind="feeding"
            hint={animal.lastFedOn && formatRelativeDay(animal.lastFedOn)}
          />
          <KindTile
            animalId={animalId}
            kind="weight"
            hint={weight && t("records.weight.latest", { weight: formatWeight(weight.grams) })}
          />
        </Columns>
        <Columns>
          <KindTile
            animalId={animalId}
            kind="shedding"
            hint={shedding && formatRelativeDay(shedding.date)}
          />
          <KindTile animalId={animalId} kind="diary" hint={t("records.diary.text")} />
        </Columns>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    borderRadius: radii.tile,
  },
  compactTile: { minHeight: 0, gap: spacing.xs, padding: spacing.md },
});
