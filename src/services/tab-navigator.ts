import type { IconName } from "@/components/ui/icon";

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  badgeCount?: number;
}

export interface TabNavigatorProps {
  tabs: TabDefinition[];
}
