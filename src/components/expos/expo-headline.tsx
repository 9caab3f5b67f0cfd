import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ExpoDetail } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { formatExpoCountdown } from "@/utils/expo-schedule";

import { ExpoDateTile } from "./expo-date-tile";

export function ExpoHeadline({ expo }: { expo: ExpoDetail }): ReactElement {
  const now = useNow();

  return (
    <View style={styles.row}>
      <ExpoDateTile date={expo.date} />
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {expo.name}
        </AppText>
        <AppText variant="secondaryStrong" color="info">
          {formatExpoCountdown(expo, now)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
