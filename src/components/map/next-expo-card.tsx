import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { ExpoRow } from "@/components/expos/expo-row";
import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { TextButton } from "@/components/ui/text-button";
import { spacing } from "@/constants/theme";
import { useUpcomingExpos } from "@/hooks/expos/use-upcoming-expos";
import { useVisibleLayers } from "@/hooks/map/use-visible-layers";

/** Renders nothing without an upcoming expo, or while the map's expo layer is off. */
export function NextExpoCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const expo = useUpcomingExpos().data?.pages[0]?.items[0];
  const isLayerVisible = useVisibleLayers().includes("expos");
  if (!expo || !isLayerVisible) return null;

  return (
    <Panel isPadded={false} style={style}>
      <View style={styles.header}>
        <AppText variant="caption" style={styles.caption}>
          {t("expos.next")}
        </AppText>
        <TextButton label={t("expos.showAll")} onPress={() => router.navigate("/expos")} />
      </View>
      <ExpoRow
        expo={expo}
        onPress={() => router.navigate({ pathname: "/expos/[id]", params: { id: expo.id } })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The button's touch target overlaps the row's top padding.
  header: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.rowInset,
  },
  caption: { flex: 1 },
});
