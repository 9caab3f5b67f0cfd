import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UserSummary } from "@/api/generated";
import { IconButton } from "@/components/ui/icon-button";
import { useBlockUser } from "@/hooks/blocks/use-block-user";
import { useServices } from "@/services/services-context";
import { openReportSheet } from "@/state/report";

export function SellerMenuButton({ seller }: { seller: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  // The previous screen usually shows a listing or post that the block has just hidden.
  const { blockUser, isPending } = useBlockUser({ onBlocked: () => router.dismissAll() });

  const showMenu = () =>
    dialogs.showMenu({
      title: seller.displayName,
      actions: [
        {
          icon: "flag-outline",
          label: t("sellers.report"),
          onSelect: () => openReportSheet({ targetType: "user", targetId: seller.id }),
        },
        {
          icon: "account-cancel-outline",
          label: t("blocks.block.action"),
          isDestructive: true,
          onSelect: () => blockUser(seller),
        },
      ],
    });

  return (
    <IconButton
      icon="dots-horizontal"
      label={t("common.more")}
      isLoading={isPending}
      onPress={showMenu}
    />
  );
}
