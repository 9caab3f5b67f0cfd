import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/hooks/use-theme";

import type { TabNavigatorProps } from "../tab-navigator";

const { Trigger } = NativeTabs;

export function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  // On Android, the automatic content inset ends a tab above the tab bar, so it has no bottom inset.
  // On iOS, each tab mounts its own provider, whose bottom inset includes the translucent tab bar.
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <NativeTabs
        backgroundColor={colors.surface}
        badgeBackgroundColor={colors.danger}
        badgeTextColor={colors.background}
        indicatorColor={colors.accentBackground}
        iconColor={{ default: colors.textSecondary, selected: colors.accentText }}
        labelStyle={{
          default: { color: colors.textSecondary },
          selected: { color: colors.accentText },
        }}
        labelVisibilityMode="labeled"
        disableTransparentOnScrollEdge
      >
        {tabs.map((tab) => (
          <Trigger
            key={tab.routeName}
            name={tab.routeName}
            disableAutomaticContentInsets={Platform.OS === "ios"}
          >
            <Trigger.Label>{tab.label}</Trigger.Label>
            <Trigger.Icon
              src={{
                default: <Trigger.VectorIcon family={MaterialCommunityIcons} name={tab.icon} />,
                selected: (
                  <Trigger.VectorIcon family={MaterialCommunityIcons} name={tab.selectedIcon} />
                ),
              }}
            />
            {tab.badgeCount ? <Trigger.Badge>{String(tab.badgeCount)}</Trigger.Badge> : null}
          </Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
