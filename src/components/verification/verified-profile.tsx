import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { setCachedAccount } from "@/api/authentication";
import { setMapVisibilityMutation } from "@/api/generated/@tanstack/react-query.gen";
import { ListGroup } from "@/components/ui/list-group";
import { SwitchRow } from "@/components/ui/switch-row";
import { UserAvatar } from "@/components/users/user-avatar";
import { UserName } from "@/components/users/user-name";
import { spacing } from "@/constants/theme";
import { useFreshAccount } from "@/hooks/account/use-fresh-account";

/** The user's name with its seal, and the opt-in to the map. */
export function VerifiedProfile(): ReactElement {
  const { t } = useTranslation();
  const account = useFreshAccount();
  const mapMutation = useMutation({ ...setMapVisibilityMutation(), onSuccess: setCachedAccount });

  return (
    <ListGroup>
      <View style={styles.identity}>
        <UserAvatar user={account} />
        <UserName user={account} />
      </View>
      <SwitchRow
        title={t("verification.map.title")}
        subtitle={t("verification.map.message", { postcode: account.postcode })}
        value={mapMutation.isPending ? mapMutation.variables.body.enabled : account.isShownOnMap}
        disabled={mapMutation.isPending}
        onChange={(enabled) => mapMutation.mutate({ body: { enabled } })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.rowInset,
  },
});
