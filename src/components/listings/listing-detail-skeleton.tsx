import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Columns } from "@/components/ui/columns";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";

export function ListingDetailSkeleton(): ReactElement {
  return (
    <Screen edges={[]}>
      <Skeleton aspectRatio={PHOTO_ASPECT_RATIO} radius={0} />
      <View style={[styles.skeleton, styles.content]}>
        <Skeleton width="70%" height={28} />
        <Skeleton width="50%" />
        <Skeleton width="30%" height={24} />
        <ListingSectionsSkeleton />
      </View>
      <ScreenHeader isFloating />
    </Screen>
  );
}

export function ListingSectionsSkeleton(): ReactElement {
  const { t } = useTranslation();
  const panel = <Skeleton height={66} radius={radii.panel} />;

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.skeleton}>
      <Columns>
        {panel}
        {panel}
      </Columns>
      {panel}
      <Skeleton />
      <Skeleton width="60%" />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  content: { padding: spacing.gutter },
});
