import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UnsentRecordsNotice } from "@/components/records/unsent-records-notice";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { IconButton } from "@/components/ui/icon-button";
import { ItemList } from "@/components/ui/item-list";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SearchField } from "@/components/ui/search-field";
import { spacing } from "@/constants/theme";
import { showListMenu, showSortMenu } from "@/hooks/animals/animal-list-menus";
import { syncAnimals } from "@/hooks/animals/animal-sync";
import { useAnimalFilter } from "@/hooks/animals/use-animal-filter";
import { useAnimalQuota } from "@/hooks/animals/use-animal-quota";
import { useServices } from "@/services/services-context";
import { animalSettings$ } from "@/state/animal-settings";
import { sortAnimals } from "@/utils/animal-order";
import { getAnimalStatus } from "@/utils/animal-status";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { formatDecimal } from "@/utils/format-number";

import { AnimalCard } from "./animal-card";
import { AnimalLimitNotice } from "./animal-limit-notice";
import { AnimalQuota } from "./animal-quota";
import { AnimalRow } from "./animal-row";
import { EnclosureChips } from "./enclosure-chips";
import { LongPressHint } from "./long-press-hint";
import { NoAnimalsState } from "./no-animals-state";
import { NoMatchState } from "./no-match-state";

type AnimalListProps = { animals: ScheduledAnimal[]; archivedCount: number };

export function AnimalList({ animals, archivedCount }: AnimalListProps): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { openWithinQuota } = useAnimalQuota();
  const isGrid = useValue(animalSettings$.layout) === "grid";
  const sortOrder = useValue(animalSettings$.sortOrder);
  const filter = useAnimalFilter(animals);
  const { matches, searchText, setSearchText } = filter;
  const readOnlyCount = animals.filter((animal) => animal.isReadOnly).length;

  const links = (
    <ListGroup>
      <ListRow
        icon="file-certificate-outline"
        title={t("proofs.list.title")}
        titleVariant="body"
        onPress={() => router.navigate("/proofs")}
      />
      {archivedCount > 0 && (
        <ListRow
          icon="archive-outline"
          title={t("animals.archive.title")}
          value={formatDecimal(archivedCount)}
          onPress={() => router.navigate("/animals/archive")}
        />
      )}
    </ListGroup>
  );

  if (animals.length === 0) {
    return (
      <ScrollContent onRefresh={syncAnimals}>
        <NoAnimalsState
          illustration="gecko"
          title={t("animals.list.emptyTitle")}
          message={t("animals.list.emptyMessage")}
        />
        {links}
      </ScrollContent>
    );
  }

  const header = (
    <>
      <View style={styles.toolbar}>
        <AnimalQuota count={animals.length} />
        <IconButton
          icon="magnify"
          label={t("animals.list.search")}
          isActive={searchText !== null}
          onPress={() => setSearchText(searchText === null ? "" : null)}
        />
        <IconButton
          icon="sort"
          label={t("animals.list.sort")}
          onPress={() => showSortMenu(dialogs)}
        />
        <IconButton
          icon="dots-horizontal"
          label={t("common.more")}
          onPress={() => showListMenu(dialogs)}
        />
      </View>
      {searchText !== null && (
        <SearchField
          placeholder={t("animals.list.searchPlaceholder")}
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
        />
      )}
      <EnclosureChips filter={filter} />
      <UnsentRecordsNotice />
      {readOnlyCount > 0 && (
        <AnimalLimitNotice message={t("animals.list.overLimit", { count: readOnlyCount })} />
      )}
      {matches.length > 0 && <LongPressHint />}
    </>
  );

  return (
    <>
      <ItemList
        // Cards and rows cannot share recycled cells or measurements.
        key={String(isGrid)}
        items={sortAnimals(matches, sortOrder)}
        renderItem={(animal) =>
          isGrid ? (
            <AnimalCard animal={animal} />
          ) : (
            <AnimalRow animal={animal} status={getAnimalStatus(animal)} />
          )
        }
        columnCount={isGrid ? 2 : 1}
        isGrouped={!isGrid}
        header={header}
        footer={links}
        emptyState={<NoMatchState onReset={filter.resetFilter} />}
        hasFloatingButton
        onRefresh={syncAnimals}
      />
      <FloatingActionButton
        label={t("animals.add")}
        onPress={() => openWithinQuota("/animals/new")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
