import { router, type Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { invalidateOperations } from "@/api/query-client";
import { LegalRow } from "@/components/legal/legal-row";
import { ModerationHubRow } from "@/components/moderation/moderation-row";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { useFreshAccount } from "@/hooks/account/use-fresh-account";

import { EmailConfirmationNotice } from "./email-confirmation-notice";
import { ProfileHeader } from "./profile-header";
import { SignOutRow } from "./sign-out-row";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useFreshAccount();

  return (
    <Screen>
      <ScreenHeader title={t("account.title")} />
      <ScrollContent onRefresh={() => invalidateOperations("getAccount")}>
        <ProfileHeader />
        <EmailConfirmationNotice />
        {account.role === "moderator" && (
          <LinkSection caption={t("account.sections.moderation")}>
            <ModerationHubRow />
          </LinkSection>
        )}
        <LinkSection caption={t("account.sections.market")}>
          <LinkRow
            icon="tag-multiple-outline"
            title={t("myListings.title")}
            href="/account/listings"
          />
          <LinkRow icon="heart-outline" title={t("favorites.title")} href="/account/favorites" />
          <LinkRow icon="magnify" title={t("savedSearches.title")} href="/account/saved-searches" />
          <LinkRow
            icon="shopping-outline"
            title={t("account.links.purchases")}
            href="/account/purchases"
          />
          <LinkRow icon="file-certificate-outline" title={t("proofs.list.title")} href="/proofs" />
        </LinkSection>
        <LinkSection caption={t("account.sections.membership")}>
          <LinkRow
            icon="white-balance-sunny"
            title={t("account.links.subscription")}
            subtitle={t(`billing.tiers.${account.tier}`)}
            href="/account/subscription"
          />
          <LinkRow
            icon="check-decagram-outline"
            title={t("verification.title")}
            subtitle={account.verified ? t("verification.statuses.approved") : null}
            href="/account/verification"
          />
        </LinkSection>
        <LinkSection caption={t("account.sections.settings")}>
          <LinkRow
            icon="bell-outline"
            title={t("account.links.notifications")}
            href="/account/notification-settings"
          />
          <LinkRow icon="translate" title={t("account.display.title")} href="/account/display" />
        </LinkSection>
        <LinkSection caption={t("account.sections.security")}>
          <LinkRow
            icon="email-outline"
            title={t("account.email.title")}
            subtitle={
              account.pendingEmail
                ? t("account.email.pendingRow", { email: account.pendingEmail })
                : account.email
            }
            href="/account/email"
          />
          <LinkRow
            icon="lock-outline"
            title={t("account.password.title")}
            href="/account/password"
          />
          <LinkRow
            icon="account-cancel-outline"
            title={t("blocks.title")}
            href="/account/blocked-users"
          />
        </LinkSection>
        <LinkSection caption={t("privacy.section")}>
          <LinkRow
            icon="camera-outline"
            title={t("photoEvents.entered.title")}
            href="/account/photo-events"
          />
          <LinkRow
            icon="tray-arrow-down"
            title={t("privacy.export.title")}
            href="/account/export"
          />
          <LinkRow
            icon="trash-can-outline"
            title={t("privacy.deletion.title")}
            href="/account/delete"
          />
        </LinkSection>
        <LinkSection caption={t("account.sections.legal")}>
          <LinkRow
            icon="information-outline"
            title={t("account.about.title")}
            href="/account/about"
          />
          <LegalRow page="terms" />
          <LegalRow page="privacy" />
          <LegalRow page="ranking" />
          <LegalRow page="imprint" />
        </LinkSection>
        <ListGroup>
          <SignOutRow />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

function LinkSection({
  caption,
  children,
}: {
  caption: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Section caption={caption}>
      <ListGroup>{children}</ListGroup>
    </Section>
  );
}

function LinkRow({ href, ...rowProps }: ListRowProps & { href: Href }): ReactElement {
  return <ListRow {...rowProps} titleVariant="bodyStrong" onPress={() => router.navigate(href)} />;
}
