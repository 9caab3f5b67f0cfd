import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ListingDetail } from "@/api/generated";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { sizes, spacing } from "@/constants/theme";
import { getSupportedActions, ICONS_BY_ACTION } from "@/hooks/my-listings/listing-actions";
import { useListingActions } from "@/hooks/my-listings/use-listing-actions";
import { useGoBack } from "@/hooks/use-go-back";

/** The seller's next step for `listing`, and a menu of the other actions. */
export function ListingActionBar({ listing }: { listing: ListingDetail }): ReactElement | null {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { runAction, showActionMenu, getPendingAction } = useListingActions({ onDeleted: goBack });
  const actions = getSupportedActions(listing);
  const mainAction =
    actions.find((action) => action === "publish" || action === "resume") ?? actions[0];
  const menuActions = actions.filter((action) => action !== mainAction);
  const pendingAction = getPendingAction(listing);
  if (!mainAction) return null;

  return (
    <BottomBar>
      <View style={styles.row}>
        <View style={styles.mainAction}>
          <Button
            icon={ICONS_BY_ACTION[mainAction]}
            label={t(`myListings.actions.${mainAction}`)}
            variant={mainAction === "delete" ? "danger" : "accent"}
            isLoading={pendingAction === mainAction}
            onPress={() => runAction(listing, mainAction)}
          />
        </View>
        {menuActions.length > 0 && (
          <IconButton
            icon="dots-horizontal"
            label={t("common.more")}
            isLoading={pendingAction !== null && pendingAction !== mainAction}
            onPress={() => showActionMenu(listing, menuActions)}
            style={styles.menuButton}
          />
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  mainAction: { flex: 1 },
  menuButton: { width: sizes.button, height: sizes.button },
});
