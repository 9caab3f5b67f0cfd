import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { signOut } from "@/api/authentication";
import { invalidateOperations } from "@/api/query-client";
import { Avatar } from "@/components/ui/avatar";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { TierBadge } from "@/components/ui/tier-badge";
import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/services/services-context";

import { EmailConfirmationNotice } from "./email-confirmation-notice";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const account = useAccount();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("auth.signOut.title"),
      message: t("auth.signOut.message"),
      confirmLabel: t("auth.signOut.action"),
    });
    if (isConfirmed) signOut();
  }

  return (
    <Screen>
      <ScreenHeader title={t("account.title")} />
      <ScrollContent onRefresh={() => invalidateOperations("getAccount")}>
        <ListGroup>
          <ListRow
            leading={<Avatar name={account.displayName} size={56} />}
            title={account.displayName}
            subtitle={account.email}
            trailing={<TierBadge tier={account.tier} />}
          />
        </ListGroup>
        <EmailConfirmationNotice />
        <ListGroup>
          <ListRow
            icon="tag-multiple-outline"
            title={t("myListings.title")}
            onPress={() => router.push("/account/listings")}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="logout"
            title={t("auth.signOut.action")}
            isDestructive
            onPress={confirmSignOut}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
