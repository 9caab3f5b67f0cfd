import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SpeciesGroup, type SpeciesSummary } from "@/api/generated";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { PagedList } from "@/components/ui/paged-list";
import { SearchField } from "@/components/ui/search-field";
import { spacing } from "@/constants/theme";
import { useSpeciesSearch } from "@/hooks/species/use-species-search";
import { getSpeciesName } from "@/utils/species";

import { ScientificName } from "./scientific-name";
import { SpeciesThumbnail } from "./species-thumbnail";

type SpeciesSearchProps = {
  onSelect: (species: SpeciesSummary) => void;
  /** Offers the search text as the name of a species that the table lacks. */
  onTypedName?: (name: string) => void;
  hasChevrons?: boolean;
  /** Hidden while the error state shows its retry button. */
  floatingButton?: ReactNode;
};

export function SpeciesSearch({
  onSelect,
  onTypedName,
  hasChevrons = false,
  floatingButton,
}: SpeciesSearchProps): ReactElement {
  const { t } = useTranslation();
  const { searchText, setSearchText, group, setGroup, speciesQuery } = useSpeciesSearch();
  const typedName = searchText.trim();

  return (
    <>
      <View style={styles.filters}>
        <SearchField
          placeholder={t("species.picker.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipRow>
          <Chip
            label={t("species.picker.allGroups")}
            isSelected={!group}
            onPress={() => setGroup(null)}
          />
          {Object.values(SpeciesGroup).map((option) => (
            <Chip
              key={option}
              label={t(`species.groups.${option}`)}
              isSelected={option === group}
              onPress={() => setGroup(option === group ? null : option)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        // A new first result resets the scroll position.
        key={speciesQuery.data?.pages[0]?.items[0]?.id}
        query={speciesQuery}
        isGrouped
        hasFloatingButton={!!floatingButton}
        renderItem={(species) => (
          <ListRow
            aria-label={`${getSpeciesName(species)}, ${species.scientificName}`}
            leading={<SpeciesThumbnail species={species} />}
            title={getSpeciesName(species)}
            subtitle={<ScientificName name={species.scientificName} />}
            hasChevron={hasChevrons}
            onPress={() => onSelect(species)}
          />
        )}
        emptyState={
          <EmptyState
            isCompact
            illustration="chameleon"
            title={t("species.picker.emptyTitle")}
            message={t("species.picker.emptyMessage")}
            action={
              group
                ? { label: t("species.picker.searchAllGroups"), onPress: () => setGroup(null) }
                : undefined
            }
          />
        }
        footer={
          onTypedName &&
          typedName !== "" && (
            <ListGroup>
              <ListRow
                icon="plus"
                title={t("species.picker.useTypedName", { name: typedName })}
                subtitle={t("species.picker.typedNameHint")}
                onPress={() => onTypedName(typedName)}
              />
            </ListGroup>
          )
        }
      />
      {!speciesQuery.isLoadingError && floatingButton}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
