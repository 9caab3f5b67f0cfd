import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotificationChannel, type NotificationCategory } from "@/api/generated";
import { EmailConfirmationNotice } from "@/components/account/email-confirmation-notice";
import type { IconName } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useNotificationSettings } from "@/hooks/notifications/use-notification-settings";
import { useAccount } from "@/hooks/use-account";

import { PushPermissionNotice } from "./push-permission-notice";

const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  chat: "chat-outline",
  ratings: "star-outline",
  transfers: "swap-horizontal",
  saved_searches: "magnify",
  community: "account-group-outline",
  breeding: "egg-outline",
  subscription: "white-balance-sunny",
  moderation: "shield-check-outline",
  account: "account-outline",
};

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { query, saveSetting } = useNotificationSettings();

  return (
    <Screen>
      <ScreenHeader title={t("notifications.settings.title")} />
      <QueryView query={query}>
        {({ items }) => (
          <ScrollContent onRefresh={query.refetch}>
            <PushPermissionNotice />
            <EmailConfirmationNotice />
            {Object.values(NotificationChannel).map((channel) => (
              <Section
                key={channel}
                caption={t(`notifications.settings.${channel}.title`)}
                footnote={t(`notifications.settings.${channel}.footnote`, { email })}
              >
                <ListGroup>
                  {items
                    .filter((item) => item.channel === channel && item.category in CATEGORY_ICONS)
                    .map(({ category, isEnabled }) => (
                      <SwitchRow
                        key={category}
                        icon={CATEGORY_ICONS[category]}
                        title={t(`notifications.categories.${category}.title`)}
                        subtitle={t(`notifications.categories.${category}.description`)}
                        value={isEnabled}
                        onChange={(value) => saveSetting({ category, channel, isEnabled: value })}
                      />
                    ))}
                </ListGroup>
              </Section>
            ))}
            <Notice
              tone="neutral"
              icon={CATEGORY_ICONS.moderation}
              title={t("notifications.categories.moderation.title")}
              message={t("notifications.categories.moderation.description")}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
