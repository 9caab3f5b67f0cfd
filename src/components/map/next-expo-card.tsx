import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { ExpoDetail } from "@/api/generated";
import { ExpoDateTile } from "@/components/expos/expo-date-tile";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { spacing } from "@/constants/theme";
import { formatExpoDates } from "@/utils/expo-schedule";
import { joinLabels } from "@/utils/join-text";
import { formatPinLocation } from "@/utils/map-pins";

type NextExpoCardProps = { expo: ExpoDetail; style?: StyleProp<ViewStyle> };

/** Unlike `ExpoRow`, it never exceeds three lines, because it covers the map. */
export function NextExpoCard({ expo, style }: NextExpoCardProps): ReactElement {
  const { t } = useTranslation();
  const location = formatPinLocation(expo);

  return (
    <Panel
      aria-label={joinLabels(t("expos.next"), expo.name, formatExpoDates(expo), location)}
      isPadded={false}
      onPress={() => router.navigate(`/expos/${expo.id}`)}
      style={[styles.card, style]}
    >
      <ExpoDateTile date={expo.date} />
      <View style={styles.text}>
        <AppText variant="caption" color="info" numberOfLines={1}>
          {t("expos.next")}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {expo.name}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {location}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 1 },
});
