import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SpeciesGroup } from "@/api/generated";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { PagedList } from "@/components/ui/paged-list";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { spacing } from "@/constants/theme";
import { useSpeciesPicker } from "@/hooks/species/use-species-picker";
import { getSpeciesName } from "@/utils/species";

import { ScientificName } from "./scientific-name";
import { SpeciesThumbnail } from "./species-thumbnail";

export function SpeciesPickerSheet(): ReactElement {
  const { t } = useTranslation();
  const { request, searchText, setSearchText, group, setGroup, speciesQuery } = useSpeciesPicker();
  if (!request) return <Redirect href="/" />;
  const typedName = searchText.trim();

  return (
    <Sheet title={t("species.select")} isScrollable={false}>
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
        renderItem={(species) => (
          <ListRow
            aria-label={`${getSpeciesName(species)}, ${species.scientificName}`}
            leading={<SpeciesThumbnail group={species.group} />}
            title={getSpeciesName(species)}
            subtitle={<ScientificName name={species.scientificName} />}
            hasChevron={false}
            onPress={() => request.complete(species)}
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
          request.input.isTypedNameAllowed &&
          typedName !== "" && (
            <ListGroup>
              <ListRow
                icon="plus"
                title={t("species.picker.useTypedName", { name: typedName })}
                subtitle={t("species.picker.typedNameHint")}
                onPress={() => request.complete(typedName)}
              />
            </ListGroup>
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
