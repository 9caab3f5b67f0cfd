import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useChatSummary } from "@/hooks/chat/use-chat-summary";
import { useChatUpdates } from "@/hooks/chat/use-chat-updates";
import { useServices } from "@/services/services-context";
import type { TabDefinition } from "@/services/tab-navigator";

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { TabNavigator } = useServices();
  const { unreadCount } = useChatSummary();
  useChatUpdates();

  const tabs: TabDefinition[] = [
    {
      routeName: "index",
      label: t("common.tabs.market"),
      icon: "storefront-outline",
      selectedIcon: "storefront",
    },
    { routeName: "map", label: t("common.tabs.map"), icon: "map-outline", selectedIcon: "map" },
    {
      routeName: "community",
      label: t("common.tabs.community"),
      icon: "account-group-outline",
      selectedIcon: "account-group",
    },
    {
      routeName: "animals",
      label: t("common.tabs.animals"),
      icon: "turtle",
      selectedIcon: "turtle",
    },
    {
      routeName: "chats",
      label: t("common.tabs.chats"),
      icon: "chat-outline",
      selectedIcon: "chat",
      badgeCount: unreadCount,
    },
  ];

  return <TabNavigator tabs={tabs} />;
}
