import { AppText } from "@/components/ui/app-text";
import { CountBadge } from "@/components/ui/count-badge";
import { Icon } from "@/components/ui/icon";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { TabDefinition, TabNavigatorProps } from "@/services/tab-navigator";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

type TabButtonProps = { tab: TabDefinition; isSelected: boolean; onPress: () => void };

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? "accentText" : "textSecondary";

  return (
    <Pressable
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.accentBackground }]}>
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
        <CountBadge count={tab.badgeCount ?? 0} style={styles.badge} />
      </View>
      <AppText
        variant="small"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {tab.label}
      </AppText>
    </Pressable>
  );
}

export function PreviewTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
  };

  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <View role="tablist" style={[styles.bar, barStyle]}>
            {tabs.map((tab) => (
              <TabButton
                key={tab.routeName}
                tab={tab}
                isSelected={state.routes[state.index]?.name === tab.routeName}
                onPress={() => navigation.navigate(tab.routeName)}
              />
            ))}
          </View>
        )}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingTop: spacing.sm, borderTopWidth: sizes.hairline },
  button: { flex: 1, alignItems: "center", gap: spacing.xs },
  indicator: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  badge: { position: "absolute", top: -4, right: 2 },
  label: { fontWeight: "600" },
});
