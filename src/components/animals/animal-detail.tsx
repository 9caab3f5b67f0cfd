import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { invalidateOperations } from "@/api/query-client";
import { PhotoHeader } from "@/components/media/photo-header";
import { PedigreeTab } from "@/components/pedigree/pedigree-tab";
import { RecordRow } from "@/components/records/record-row";
import { FeedingSummary, SheddingSummary } from "@/components/records/record-summaries";
import { RecordsEmptyState } from "@/components/records/records-empty-state";
import { WeightPanel } from "@/components/records/weight-panel";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { ItemList } from "@/components/ui/item-list";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { openRecordForm, openRecordKinds } from "@/hooks/animals/animal-navigation";
import { useAnimalActions } from "@/hooks/animals/use-animal-actions";
import { usePhotoHeader } from "@/hooks/media/use-photo-header";
import { recordEditRequest } from "@/hooks/records/record-requests";
import { useRecordHistory } from "@/hooks/records/use-record-history";
import { acceptsRecords } from "@/utils/animal";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";

import { AnimalDataTab } from "./animal-data-tab";
import { AnimalHero } from "./animal-hero";
import { AnimalLimitNotice } from "./animal-limit-notice";
import { AnimalTabs, type AnimalTab } from "./animal-tabs";

export function AnimalDetail({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<AnimalTab>("data");
  const kind = tab === "data" || tab === "pedigree" ? null : tab;
  const { records, historyQuery, loadNextPage } = useRecordHistory(animal, kind);
  const actions = useAnimalActions(animal);
  const { isCollapsed, onScroll } = usePhotoHeader();
  const isWritable = acceptsRecords(animal);

  function addRecord(): void {
    if (kind) openRecordForm(animal.id, kind);
    else openRecordKinds(animal.id);
  }

  const header = (
    <>
      <AnimalHero animal={animal} />
      {animal.archived && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          title={t("animals.status.archived")}
          message={t("animals.archive.hint")}
          action={{ label: t("animals.actions.restore"), onPress: actions.restoreAnimal }}
        />
      )}
      {animal.isReadOnly && !animal.archived && (
        <AnimalLimitNotice message={t("animals.detail.readOnlyMessage")} />
      )}
      <AnimalTabs value={tab} onChange={setTab} />
      {tab === "data" && <AnimalDataTab animal={animal} onOpenTab={setTab} />}
      {tab === "weight" && <WeightPanel animal={animal} />}
      {tab === "shedding" && <SheddingSummary animal={animal} />}
      {tab === "feeding" && <FeedingSummary animal={animal} />}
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
        emptyState={kind && <RecordsEmptyState kind={kind} />}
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
              label={t("pedigree.shareByQrCode")}
              onPress={() => router.navigate(`/animals/${animal.id}/share`)}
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
            label={t(kind ? `records.${kind}.add` : "records.add")}
            onPress={addRecord}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
