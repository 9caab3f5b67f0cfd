import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { invalidateOperations } from "@/api/query-client";
import { PhotoHeader } from "@/components/media/photo-header";
import { PedigreeTab } from "@/components/pedigree/pedigree-tab";
import { RecordRow } from "@/components/records/record-row";
import { RecordsEmptyState } from "@/components/records/records-empty-state";
import { WeightPanel } from "@/components/records/weight-panel";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { IconButton } from "@/components/ui/icon-button";
import { ItemList } from "@/components/ui/item-list";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { spacing } from "@/constants/theme";
import { useAnimalActions } from "@/hooks/animals/use-animal-actions";
import { usePhotoHeader } from "@/hooks/media/use-photo-header";
import { recordEditRequest } from "@/hooks/records/record-requests";
import { useRecordHistory } from "@/hooks/records/use-record-history";
import { acceptsRecords } from "@/utils/animal";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";

import { AnimalDataTab } from "./animal-data-tab";
import { AnimalHero } from "./animal-hero";
import { ReadOnlyNotice } from "./read-only-notice";

const TABS = ["data", "weight", "shedding", "feeding", "diary", "pedigree"] as const;

export function AnimalDetail({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [tab, setTab] = useState<(typeof TABS)[number]>("data");
  const kind = tab === "data" || tab === "pedigree" ? null : tab;
  const { records, historyQuery, loadNextPage } = useRecordHistory(animal, kind);
  const actions = useAnimalActions(animal);
  const { isCollapsed, onScroll } = usePhotoHeader();
  const isWritable = acceptsRecords(animal);

  const header = (
    <>
      <AnimalHero animal={animal} />
      {animal.archived && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          title={t("animals.status.archived")}
          action={{ label: t("animals.actions.restore"), onPress: actions.restoreAnimal }}
        />
      )}
      {animal.isReadOnly && !animal.archived && (
        <ReadOnlyNotice message={t("animals.detail.readOnlyMessage")} />
      )}
      <ChipRow style={styles.tabs}>
        {TABS.map((name) => (
          <Chip
            key={name}
            role="tab"
            label={t(`animals.detail.tabs.${name}`)}
            isSelected={name === tab}
            onPress={() => setTab(name)}
          />
        ))}
      </ChipRow>
      {tab === "data" && <AnimalDataTab animal={animal} onOpenRecords={setTab} />}
      {tab === "weight" && <WeightPanel animal={animal} />}
      {tab === "pedigree" && <PedigreeTab animalId={animal.id} />}
    </>
  );

  const footer = records.length > 0 && (
    <>
      {(historyQuery.isLoading || historyQuery.isFetchingNextPage) && <SkeletonList />}
      {historyQuery.isError && !historyQuery.isFetching && (
        <Notice
          tone="neutral"
          message={t("records.historyUnavailable")}
          action={{
            label: t("ui.retry"),
            onPress: historyQuery.isFetchNextPageError ? loadNextPage : historyQuery.refetch,
          }}
        />
      )}
    </>
  );

  return (
    <Screen edges={[]}>
      <ItemList
        items={records}
        getItemKey={(record) => record.clientId}
        renderItem={(record, index) => (
          <RecordRow
            record={record}
            previousRecord={records[index + 1]}
            onPress={
              isWritable
                ? () => recordEditRequest.open({ animal, record, history: records })
                : undefined
            }
          />
        )}
        isGrouped
        header={header}
        footer={footer}
        emptyState={kind && <RecordsEmptyState animal={animal} kind={kind} />}
        onRefresh={() => invalidateOperations("listAnimals", "listRecords", "listWeightPoints")}
        onEndReached={loadNextPage}
        onScroll={onScroll}
      />
      <PhotoHeader
        title={animal.name}
        hasPhotos={animal.photoIds.length > 0}
        isCollapsed={isCollapsed}
        actions={
          <>
            <IconButton
              icon="qrcode"
              label={t("animals.actions.share")}
              onPress={() => router.push(`/animals/${animal.id}/share`)}
            />
            <IconButton
              icon="dots-horizontal"
              label={t("common.more")}
              onPress={actions.showMenu}
            />
          </>
        }
      />
      {isWritable && (
        <BottomBar>
          <Button
            icon="plus"
            label={t("records.add")}
            onPress={() =>
              router.push({ pathname: "/half-sheets/add-record", params: { animalId: animal.id } })
            }
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginVertical: -spacing.xs },
});
