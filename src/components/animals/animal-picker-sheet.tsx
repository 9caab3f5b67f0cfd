import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { ItemList } from "@/components/ui/item-list";
import { ListRow } from "@/components/ui/list-row";
import { Pill } from "@/components/ui/pill";
import { QueryFallback } from "@/components/ui/query-fallback";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { spacing } from "@/constants/theme";
import { useAnimals } from "@/hooks/animals/use-animals";
import { animalPickerRequest } from "@/state/animal-picker";
import { getAnimalSpeciesName, searchAnimals } from "@/utils/animal";
import { joinDetails } from "@/utils/join-text";
import { SEX_NOTATIONS } from "@/utils/sex";

import { AnimalThumbnail } from "./animal-thumbnail";

const { useRequest } = animalPickerRequest;

export function AnimalPickerSheet(): ReactElement {
  const { t } = useTranslation();
  const request = useRequest();
  const { animals, query } = useAnimals();
  const [searchText, setSearchText] = useState("");
  if (!request) return <Redirect href="/" />;

  const { title, filter, preferredIds = [], emptyMessage } = request.input;
  const candidates = (filter ? animals?.filter(filter) : animals) ?? [];
  const matches = searchAnimals(candidates, searchText);

  return (
    <Sheet title={title} isScrollable={false}>
      <SearchField
        placeholder={t("animals.list.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <ItemList
        items={[
          ...matches.filter(({ id }) => preferredIds.includes(id)),
          ...matches.filter(({ id }) => !preferredIds.includes(id)),
        ]}
        isGrouped
        renderItem={(animal) => (
          <ListRow
            leading={<AnimalThumbnail animal={animal} />}
            title={animal.name}
            titleLineCount={2}
            subtitle={joinDetails(
              `${SEX_NOTATIONS[animal.sex]} ${getAnimalSpeciesName(animal)}`,
              animal.morph,
              animal.birthDate?.split("-")[0],
            )}
            subtitleLineCount={2}
            accessory={animal.archived && <Pill label={t("animals.status.archived")} />}
            hasChevron={false}
            onPress={() => request.complete(animal)}
          />
        )}
        emptyState={
          animals ? (
            <EmptyState
              isCompact
              illustration="chameleon"
              title={t("animals.list.noMatchTitle")}
              message={candidates.length > 0 ? t("animals.list.noMatchMessage") : emptyMessage}
            />
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonList />} />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
