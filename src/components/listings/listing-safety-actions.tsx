import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingDetail } from "@/api/generated";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useBlockUser } from "@/hooks/blocks/use-block-user";
import { useGoBack } from "@/hooks/use-go-back";
import { openReportSheet } from "@/state/report";

export function ListingSafetyActions({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { blockUser, isPending } = useBlockUser({ onBlocked: goBack });

  return (
    <ListGroup>
      <ListRow
        icon="flag-outline"
        title={t("listings.detail.report")}
        onPress={() => openReportSheet({ targetType: "listing", targetId: listing.id })}
      />
      <ListRow
        icon="account-cancel-outline"
        title={t("listings.detail.blockSeller")}
        isDestructive
        disabled={isPending}
        onPress={() => blockUser(listing.seller)}
      />
    </ListGroup>
  );
}
