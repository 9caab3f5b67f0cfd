import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { spacing, type ColorName } from "@/constants/theme";
import { joinLabels } from "@/utils/join-text";

type FactTileProps = {
  label: string;
  value: string;
  valueColor?: ColorName;
  detail?: string;
  detailColor?: ColorName;
  onPress?: () => void;
};

/** A labelled figure. Put two or three in `Columns`. */
export function FactTile({
  label,
  value,
  valueColor,
  detail,
  detailColor,
  onPress,
}: FactTileProps): ReactElement {
  return (
    <Panel
      accessible
      aria-label={joinLabels(label, value, detail)}
      onPress={onPress}
      style={styles.tile}
    >
      <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <AppText variant="figure" color={valueColor}>
        {value}
      </AppText>
      {!!detail && (
        <AppText variant="secondary" color={detailColor}>
          {detail}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.rowInset,
    paddingRight: spacing.sm,
  },
});
