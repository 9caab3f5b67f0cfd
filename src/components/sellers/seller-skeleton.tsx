import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Columns } from "@/components/ui/columns";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonGrid } from "@/components/ui/skeleton-grid";
import { radii, sizes, spacing } from "@/constants/theme";

export function SellerSkeleton(): ReactElement {
  const tile = <Skeleton height={66} radius={radii.panel} />;

  return (
    <ScrollContent>
      <View style={styles.identity}>
        <Skeleton width={76} height={76} radius={radii.pill} />
        <View style={styles.name}>
          <Skeleton width="80%" height={26} />
          <Skeleton width="50%" height={18} />
        </View>
      </View>
      <Columns>
        {tile}
        {tile}
      </Columns>
      <Skeleton height={sizes.touchTarget} radius={radii.control} />
      <SkeletonGrid rowCount={1} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  name: { flex: 1, gap: spacing.sm },
});
