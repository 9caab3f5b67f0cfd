import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { spacing } from "@/constants/theme";

type MovableRowProps = {
  name: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (offset: -1 | 1) => void;
};

export function MovableRow({
  name,
  canMoveUp,
  canMoveDown,
  onMove,
}: MovableRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      title={name}
      accessory={
        <View style={styles.arrows}>
          <IconButton
            icon="arrow-up"
            label={t("communityModeration.channels.moveUp", { name })}
            disabled={!canMoveUp}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t("communityModeration.channels.moveDown", { name })}
            disabled={!canMoveDown}
            onPress={() => onMove(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: "row", gap: spacing.sm, marginVertical: -spacing.xs },
});
