import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";

type ListingChatsRowProps = { listingId: string; conversationCount: number };

export function ListingChatsRow({
  listingId,
  conversationCount,
}: ListingChatsRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      icon="chat-outline"
      title={t("listings.statistics.inquiries", { count: conversationCount })}
      onPress={() =>
        router.navigate({ pathname: "/listings/[id]/chats", params: { id: listingId } })
      }
    />
  );
}
