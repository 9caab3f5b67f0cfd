import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";

export function MessageSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.bubbles}>
      <Skeleton style={[styles.bubble, styles.ownBubble]} />
      <Skeleton style={styles.bubble} />
      <Skeleton style={[styles.bubble, styles.ownBubble]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { gap: spacing.sm, paddingTop: spacing.lg },
  bubble: { width: "70%", height: 56, borderRadius: radii.panel },
  ownBubble: { width: "50%", alignSelf: "flex-end" },
});
