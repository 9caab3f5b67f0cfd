import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import {
  describeSlot,
  formatMorphAndYear,
  listVisibleSlots,
  PARENT_ROLES,
  type GetSlotAction,
  type ParentSlot,
  type PedigreeNode,
} from "@/utils/pedigree";

import { PedigreeCard } from "./pedigree-card";
import { PedigreeConnector } from "./pedigree-connector";
import { PedigreeList } from "./pedigree-list";

const REGULAR_SIZES = { root: 112, parent: 76, grandparent: 48, connector: 48 };
const COMPACT_SIZES = { root: 56, parent: 56, grandparent: 40, connector: 32 };

type PedigreeTreeProps = {
  root: PedigreeNode;
  isCompact?: boolean;
  getSlotAction?: GetSlotAction;
  onRootPress?: () => void;
};

/** Draws an own, shared or listed animal below its parents and grandparents. */
export function PedigreeTree({
  root,
  isCompact = false,
  getSlotAction,
  onRootPress,
}: PedigreeTreeProps): ReactElement {
  const isLargeText = useIsLargeText();
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const rootDetail = formatMorphAndYear(root);

  function renderSlot(slot: ParentSlot): ReactElement {
    const onPress = getSlotAction?.(slot);
    const { title, detail, label } = describeSlot(slot, !!onPress);
    const isGrandparent = slot.child !== root;
    return (
      <View key={slot.role} style={styles.column}>
        <PedigreeCard
          node={slot.child[slot.role]}
          title={title}
          detail={detail}
          label={label}
          portraitSize={isGrandparent ? sizes.grandparent : sizes.parent}
          hasSmallText={isGrandparent}
          onPress={onPress}
          style={styles.stretched}
        />
      </View>
    );
  }

  const rootCard = (
    <PedigreeCard
      node={root}
      title={root.name}
      detail={rootDetail}
      label={`${root.name}, ${rootDetail}`}
      portraitSize={sizes.root}
      onPress={onRootPress}
      style={isLargeText ? styles.rootAboveList : styles.root}
    />
  );
  if (isLargeText) {
    return (
      <View>
        {rootCard}
        <PedigreeList root={root} getSlotAction={getSlotAction} />
      </View>
    );
  }

  return (
    <View>
      <View style={styles.generation}>
        {PARENT_ROLES.map((role) => {
          const slots = listVisibleSlots(root[role], getSlotAction);
          return (
            <View key={role} style={styles.column}>
              <View style={[styles.pair, styles.stretched]}>{slots.map(renderSlot)}</View>
              {slots.length > 0 && <PedigreeConnector height={sizes.connector} />}
            </View>
          );
        })}
      </View>
      <View style={styles.generation}>
        {PARENT_ROLES.map((role) => renderSlot({ child: root, role }))}
      </View>
      <PedigreeConnector height={sizes.connector} />
      {rootCard}
    </View>
  );
}

const styles = StyleSheet.create({
  generation: { flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
  pair: { flexDirection: "row", gap: 6 },
  stretched: { flexGrow: 1 },
  root: { width: "62%", alignSelf: "center" },
  rootAboveList: { marginBottom: spacing.md },
});
