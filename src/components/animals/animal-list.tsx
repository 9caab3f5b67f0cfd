import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UnsentRecordsNotice } from "@/components/records/unsent-records-notice";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { EmptyState } from "@/components/ui/empty-state";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { IconButton } from "@/components/ui/icon-button";
import { ItemList } from "@/components/ui/item-list";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SearchField } from "@/components/ui/search-field";
import { spacing } from "@/constants/theme";
import { syncAnimals } from "@/hooks/animals/animal-sync";
import { useAnimalList } from "@/hooks/animals/use-animal-list";
import { getAnimalStatus } from "@/utils/animal-status";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { formatDecimal } from "@/utils/format-number";

import { AnimalCard } from "./animal-card";
import { AnimalLimitNotice } from "./animal-limit-notice";
import { AnimalQuota } from "./animal-quota";
import { AnimalRow } from "./animal-row";
import { NoAnimalsState } from "./no-animals-state";

type AnimalListProps = { animals: ScheduledAnimal[]; archivedCount: number };

export function AnimalList({ animals, archivedCount }: AnimalListProps): ReactElement {
  const { t } = useTranslation();
  const list = useAnimalList(animals);
  const { isGrid, searchText } = list;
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
        <AnimalQuota count={animals.length} limit={list.limit} />
        <IconButton
          icon="magnify"
          label={t("animals.list.search")}
          isActive={searchText !== null}
          onPress={() => list.setSearchText(searchText === null ? "" : null)}
        />
        <IconButton icon="sort" label={t("animals.list.sort")} onPress={list.showSortMenu} />
        <IconButton icon="dots-horizontal" label={t("common.more")} onPress={list.showMenu} />
      </View>
      {searchText !== null && (
        <SearchField
          placeholder={t("animals.list.searchPlaceholder")}
          value={searchText}
          onChangeText={list.setSearchText}
          autoFocus
        />
      )}
      {list.enclosures.length > 0 && (
        <ChipRow style={styles.chips}>
          <Chip
            label={t("animals.list.allEnclosures")}
            isSelected={list.enclosure === null}
            onPress={() => list.setEnclosure(null)}
          />
          {list.enclosures.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === list.enclosure}
              onPress={() => list.setEnclosure(name)}
            />
          ))}
        </ChipRow>
      )}
      <UnsentRecordsNotice />
      {readOnlyCount > 0 && (
        <AnimalLimitNotice message={t("animals.list.overLimit", { count: readOnlyCount })} />
      )}
    </>
  );

  return (
    <>
      <ItemList
        // Cards and rows cannot share recycled cells or measurements.
        key={String(isGrid)}
        items={list.visibleAnimals}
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
        emptyState={
          <EmptyState
            isCompact
            illustration="chameleon"
            title={t("animals.list.noMatchTitle")}
            message={t("animals.list.noMatchMessage")}
            action={{ label: t("animals.list.reset"), onPress: list.resetFilters }}
          />
        }
        hasFloatingButton
        onRefresh={syncAnimals}
      />
      <FloatingActionButton label={t("animals.add")} onPress={list.addAnimal} />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  chips: { marginVertical: -spacing.xs },
});
