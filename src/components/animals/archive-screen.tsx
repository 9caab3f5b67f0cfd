import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { EmptyState } from "@/components/ui/empty-state";
import { ItemList } from "@/components/ui/item-list";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { useScheduledAnimals } from "@/hooks/animals/use-scheduled-animals";
import { searchAnimals } from "@/utils/animal";

import { AnimalRow } from "./animal-row";
import { NoMatchState } from "./no-match-state";

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation();
  const { animals, query } = useScheduledAnimals();
  const [searchText, setSearchText] = useState("");
  const archivedAnimals = animals?.filter((animal) => animal.archived) ?? [];
  const isEmpty = archivedAnimals.length === 0;

  function renderEmptyState(): ReactElement {
    if (!animals) return <QueryFallback query={query} skeleton={<SkeletonList />} />;
    if (!isEmpty) return <NoMatchState onReset={() => setSearchText("")} />;
    return (
      <EmptyState
        illustration="terrarium"
        title={t("animals.archive.emptyTitle")}
        message={t("animals.archive.emptyMessage")}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("animals.archive.title")} />
      <ItemList
        items={searchAnimals(archivedAnimals, searchText)}
        renderItem={(animal) => <AnimalRow animal={animal} />}
        isGrouped
        header={
          !isEmpty && (
            <>
              <SearchField
                placeholder={t("animals.list.searchPlaceholder")}
                value={searchText}
                onChangeText={setSearchText}
              />
              <AppText variant="secondary">{t("animals.archive.hint")}</AppText>
            </>
          )
        }
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
