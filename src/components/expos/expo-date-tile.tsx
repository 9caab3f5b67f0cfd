import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { parseCalendarDate } from "@/utils/calendar-date";
import { formatShortMonth } from "@/utils/format-date";

/** Decorative: the surrounding element names the date. */
export function ExpoDateTile({ date }: { date: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.infoBackground }]}>
      <AppText variant="caption" color="info" allowFontScaling={false}>
        {formatShortMonth(date).replace(".", "")}
      </AppText>
      <AppText variant="detailTitle" color="info" allowFontScaling={false} style={styles.day}>
        {parseCalendarDate(date).getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.thumbnail,
  },
  day: { fontSize: 24, lineHeight: 28 },
});
