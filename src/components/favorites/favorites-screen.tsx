import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listFavoritesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { invalidateOperations } from "@/api/query-client";
import { FavoriteCard } from "@/components/favorites/favorite-card";
import { ListingRowSkeleton } from "@/components/listings/listing-row-skeleton";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { createBrowseAction } from "@/hooks/market/browse-action";

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery({ ...listFavoritesInfiniteOptions(), ...cursorPagination });

  return (
    <Screen>
      <ScreenHeader title={t("favorites.title")} />
      <PagedList
        query={query}
        onRefresh={() => invalidateOperations("listFavoriteListingIds")}
        renderItem={(listing) => <FavoriteCard listing={listing} />}
        skeleton={<ListingRowSkeleton cardCount={5} />}
        emptyState={
          <EmptyState
            illustration="gecko"
            title={t("favorites.empty.title")}
            message={t("favorites.empty.message")}
            action={createBrowseAction(t)}
          />
        }
      />
    </Screen>
  );
}
