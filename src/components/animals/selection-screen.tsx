import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ItemList } from "@/components/ui/item-list";
import { SearchField } from "@/components/ui/search-field";
import { TextButton } from "@/components/ui/text-button";
import { spacing } from "@/constants/theme";
import { useAnimalFilter } from "@/hooks/animals/use-animal-filter";
import { getAnimalSpeciesName } from "@/utils/animal";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { formatDecimal } from "@/utils/format-number";
import { joinDetails } from "@/utils/join-text";

import { AnimalCheckbox } from "./animal-checkbox";
import { EnclosureChips } from "./enclosure-chips";
import { NoMatchState } from "./no-match-state";
import { SelectionActionBar } from "./selection-action-bar";
import { WritableAnimalsScreen } from "./writable-animals-screen";

export function SelectionScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <WritableAnimalsScreen
      title={t("animals.selection.title")}
      subtitle={t("animals.selection.hint")}
    >
      {(animals) => <SelectionList animals={animals} />}
    </WritableAnimalsScreen>
  );
}

/** An animal stays selected when the filter hides it, so that several searches can add up. */
function SelectionList({ animals }: { animals: ScheduledAnimal[] }): ReactElement {
  const { t } = useTranslation();
  const filter = useAnimalFilter(animals);
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const selectedAnimals = animals.filter(({ id }) => selectedIds.has(id));
  const matchCount = filter.matches.length;
  const hasUnselectedMatch = filter.matches.some(({ id }) => !selectedIds.has(id));

  function setSelected(changedAnimals: ScheduledAnimal[], isSelected: boolean): void {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      changedAnimals.forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)));
      return ids;
    });
  }

  function formatSchedule({ isBrumating, feedingIntervalDays }: ScheduledAnimal): string {
    if (isBrumating) return t("animals.status.brumating");
    if (feedingIntervalDays === null) return t("animals.detail.noSchedule");
    return t("animals.detail.interval", { count: feedingIntervalDays });
  }

  const header = (
    <>
      <SearchField
        placeholder={t("animals.list.searchPlaceholder")}
        value={filter.searchText ?? ""}
        onChangeText={filter.setSearchText}
      />
      <EnclosureChips filter={filter} />
      <View style={styles.summary}>
        <AppText variant="figureSmall">
          {t("animals.list.count", { count: matchCount, value: formatDecimal(matchCount) })}
        </AppText>
        <TextButton
          label={t(`animals.selection.${hasUnselectedMatch ? "selectAll" : "selectNone"}`)}
          disabled={matchCount === 0}
          onPress={() => setSelected(filter.matches, hasUnselectedMatch)}
        />
      </View>
    </>
  );

  return (
    <>
      <ItemList
        items={filter.matches}
        renderItem={(animal) => (
          <AnimalCheckbox
            animal={animal}
            detail={joinDetails(
              animal.enclosure ?? getAnimalSpeciesName(animal),
              formatSchedule(animal),
            )}
            value={selectedIds.has(animal.id)}
            onChange={(isSelected) => setSelected([animal], isSelected)}
          />
        )}
        isGrouped
        header={header}
        emptyState={<NoMatchState onReset={filter.resetFilter} />}
      />
      <SelectionActionBar animals={selectedAnimals} onCompleted={() => setSelectedIds(new Set())} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginVertical: -spacing.sm,
  },
});
