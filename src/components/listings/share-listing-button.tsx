import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getApiUrl } from "@/api/api-url";
import { showErrorToast } from "@/api/errors";
import { IconButton } from "@/components/ui/icon-button";
import { useServices } from "@/services/services-context";
import type { ListingSummary } from "@/utils/listing";

export function ShareListingButton({ listing }: { listing: ListingSummary }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const link = { url: `${getApiUrl()}/share/listing/${listing.id}`, title: listing.title };

  return (
    <IconButton
      icon="share-variant-outline"
      label={t("common.share")}
      onPress={() => sharing.shareLink(link).catch(showErrorToast)}
    />
  );
}
