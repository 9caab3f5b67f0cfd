import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { useLogEntries } from "@/hooks/moderation/use-log-entries";

import { LogEntryRow } from "./log-entry-row";

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, searchText, setSearchText, isSearching } = useLogEntries();
  const emptyKind = isSearching ? "noMatch" : "empty";

  return (
    <Screen>
      <ScreenHeader title={t("moderation.log.title")} />
      <PagedList
        query={query}
        isGrouped
        header={
          <SearchField
            placeholder={t("moderation.log.search")}
            autoCapitalize="characters"
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        renderItem={(entry) => <LogEntryRow entry={entry} />}
        emptyState={
          <EmptyState
            illustration="monitor"
            title={t(`moderation.log.${emptyKind}.title`)}
            message={t(`moderation.log.${emptyKind}.message`)}
          />
        }
      />
    </Screen>
  );
}
