import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TransferSummary } from "@/api/generated";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListRow } from "@/components/ui/list-row";

/** A purchase's transfer. */
export function TransferRow({ transfer }: { transfer: TransferSummary }): ReactElement {
  const { t } = useTranslation();
  const { id, status, receivedAnimalId } = transfer;

  if (status === "offered") {
    return (
      <ListRow
        leading={<IconDisc icon="swap-horizontal" tone="accent" size={28} />}
        title={t("transfers.purchase.open")}
        titleColor="accentText"
        subtitle={t("transfers.purchase.openDetail")}
        onPress={() => router.navigate(`/transfers/${id}`)}
      />
    );
  }
  return (
    <ListRow
      leading={<IconDisc icon="swap-horizontal" tone="neutral" size={28} />}
      title={t("transfers.purchase.closed")}
      value={t(`transfers.statuses.${status}`)}
      valueVariant="body"
      onPress={receivedAnimalId ? () => router.navigate(`/animals/${receivedAnimalId}`) : undefined}
    />
  );
}
