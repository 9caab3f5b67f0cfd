import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipRow } from "@/components/ui/chip-row";
import { Panel } from "@/components/ui/panel";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { radii, spacing } from "@/constants/theme";

const CHIP_WIDTHS = [56, 76, 96, 76];

/** The event banner, filter chips and channel rows of the tab. */
export function DirectorySkeleton(): ReactElement {
  return (
    <View style={styles.column}>
      <Skeleton height={176} radius={radii.panel} />
      <ChipRow>
        {CHIP_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={36} radius={radii.pill} />
        ))}
      </ChipRow>
      <SkeletonList rowCount={5} />
    </View>
  );
}

export function PostSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Panel accessible role="progressbar" aria-label={t("ui.loading")}>
      <View style={styles.header}>
        <Skeleton width={40} height={40} radius={radii.pill} />
        <Skeleton width="40%" />
      </View>
      <Skeleton />
      <Skeleton />
      <Skeleton width="60%" />
    </Panel>
  );
}

export function ChannelSkeleton(): ReactElement {
  return (
    <ScrollContent gap={spacing.md}>
      <Skeleton aspectRatio={1.5} radius={radii.panel} />
      <PostSkeleton />
      <PostSkeleton />
    </ScrollContent>
  );
}

export function ThreadSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <PostSkeleton />
      <SkeletonList rowCount={3} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.xs },
});
