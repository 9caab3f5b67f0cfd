import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { radii, spacing } from "@/constants/theme";

const ILLUSTRATION_SIZE = 104;

/** A centred illustration, title and message above rows. It includes the gutter. */
export function SkeletonIntro(): ReactElement {
  return (
    <ScrollContent>
      <View style={styles.intro}>
        <Skeleton width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE} radius={radii.pill} />
        <Skeleton width="60%" height={26} />
        <Skeleton width="80%" />
      </View>
      <SkeletonList rowCount={4} hasThumbnail={false} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
});
