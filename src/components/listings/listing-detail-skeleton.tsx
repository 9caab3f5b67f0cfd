import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Columns } from "@/components/ui/columns";
import { Skeleton } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";

/** With `hasHeadline`, it also stands for the photo, the title and the price. */
export function ListingDetailSkeleton({
  hasHeadline = false,
}: {
  hasHeadline?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const panel = <Skeleton height={66} radius={radii.panel} />;

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.skeleton}>
      {hasHeadline && (
        <>
          <Skeleton aspectRatio={PHOTO_ASPECT_RATIO} radius={radii.panel} />
          <Skeleton width="70%" height={28} />
          <Skeleton width="30%" height={24} />
        </>
      )}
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
});
