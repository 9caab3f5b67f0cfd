import type { ComponentProps, ReactElement } from "react";

import type { ListingCard as ListingCardData } from "@/api/generated";
import { ListingCard } from "@/components/listings/listing-card";
import { PagedList } from "@/components/ui/paged-list";

type ListingGridProps = Omit<
  ComponentProps<typeof PagedList<ListingCardData>>,
  "renderItem" | "columnCount"
>;

/** A `PagedList` of listing cards in two columns. */
export function ListingGrid(listProps: ListingGridProps): ReactElement {
  return (
    <PagedList
      {...listProps}
      columnCount={2}
      renderItem={(listing) => <ListingCard listing={listing} />}
    />
  );
}
