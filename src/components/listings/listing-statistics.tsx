import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getListingStatisticsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ListingChatsRow } from "@/components/chat/listing-chats-row";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";

/** For the seller. Renders nothing until someone has shown interest. */
export function ListingStatistics({ listingId }: { listingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useQuery(getListingStatisticsOptions({ path: { listing_id: listingId } }));
  if (!data?.favoriteCount && !data?.conversationCount) return null;

  return (
    <Section footnote={t("listings.statistics.hint")}>
      <ListGroup>
        {data.conversationCount > 0 && (
          <ListingChatsRow listingId={listingId} conversationCount={data.conversationCount} />
        )}
        {data.favoriteCount > 0 && (
          <ListRow
            icon="heart-outline"
            title={t("listings.statistics.favorites", { count: data.favoriteCount })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
