import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import { colors, radii, spacing } from "@/constants/theme";

const FRAME_SIZE = 232;
const CORNERS_PATH =
  "M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22" +
  "M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78";

/** Draws a target frame and a hint over the camera picture in `children`. */
export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.viewfinder}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      <Svg width={FRAME_SIZE} height={FRAME_SIZE} viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.dark.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.hint}>
        <AppText variant="secondaryStrong" color="onPhoto" align="center">
          {t("scanner.hint")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.dark.surface,
    overflow: "hidden",
  },
  hint: {
    position: "absolute",
    bottom: spacing.lg,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.dark.scrim,
  },
});
