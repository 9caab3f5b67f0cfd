import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Panel } from "@/components/ui/panel";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { CHIP_SKELETONS, SkeletonLayout } from "@/components/ui/skeleton-layout";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { radii, spacing } from "@/constants/theme";

/** The event banner, filter chips and channel rows of the tab. */
export function DirectorySkeleton(): ReactElement {
  return <SkeletonLayout rows={[{ height: 176 }, CHIP_SKELETONS]} listRowCount={5} />;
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
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.xs },
});
