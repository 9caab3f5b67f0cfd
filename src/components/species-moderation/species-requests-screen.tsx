import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { flattenPages } from "@/api/pagination";
import { AppText } from "@/components/ui/app-text";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListRow } from "@/components/ui/list-row";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useSpeciesRequests } from "@/hooks/species-moderation/use-species-requests";

export function SpeciesRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, showRequestMenu } = useSpeciesRequests();
  const hasRequests = flattenPages(query.data).length > 0;

  return (
    <Screen>
      <ScreenHeader title={t("speciesModeration.requests.title")} />
      <PagedList
        query={query}
        isGrouped

        header={
          hasRequests && (
            <AppText color="textSecondary">{t("speciesModeration.requests.intro")}</AppText>
          )
        }
        renderItem={({ name, animalCount }) => (
          <ListRow
            leading={<IconDisc icon="book-search-outline" tone="info" />}
            title={name}
            subtitle={t("speciesModeration.requests.animalCount", { count: animalCount })}
            trailing={<Icon name="dots-horizontal" color="textSecondary" />}
            onPress={() => showRequestMenu(name)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="chameleon"
            title={t("speciesModeration.requests.emptyTitle")}
            message={t("speciesModeration.requests.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
