import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { ProgressBar } from "@/components/ui/progress-bar";
import { spacing } from "@/constants/theme";
import { formatDecimal } from "@/utils/format-number";

type AllowanceTileProps = { label: string; count: number; limit: number | null; hint: string };

export function AllowanceTile({ label, count, limit, hint }: AllowanceTileProps): ReactElement {
  return (
    <Panel accessible onPress={() => router.navigate("/account/subscription")} style={styles.tile}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="figureLarge">
        {limit === null ? formatDecimal(count) : `${count}/${limit}`}
      </AppText>
      {limit !== null && <ProgressBar label={label} progress={count / limit} />}
      <AppText variant="secondary" style={limit === null && styles.hint}>
        {hint}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.rowInset },
  hint: { marginTop: "auto" },
});
