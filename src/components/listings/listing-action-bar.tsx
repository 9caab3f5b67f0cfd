import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { ListingDetail } from "@/api/generated";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";

/** The viewer's main action on `listing`, if there is one. */
export function ListingActionBar({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  if (!listing.ownerDetails?.actions.includes("edit")) return null;

  return (
    <BottomBar>
      <Button
        icon="pencil-outline"
        label={t("common.edit")}
        onPress={() =>
          router.navigate({ pathname: "/listings/[id]/edit", params: { id: listing.id } })
        }
      />
    </BottomBar>
  );
}
