import type { ReactElement } from "react";

import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import {
  describeSlot,
  listVisibleSlots,
  PARENT_ROLES,
  type GetSlotAction,
  type PedigreeNode,
} from "@/utils/pedigree";

type PedigreeListProps = { root: PedigreeNode; getSlotAction?: GetSlotAction };

/** The ancestors as rows, for font scales at which four cards do not fit side by side. */
export function PedigreeList({ root, getSlotAction }: PedigreeListProps): ReactElement {
  const slots = [
    ...PARENT_ROLES.map((role) => ({ child: root, role })),
    ...PARENT_ROLES.flatMap((role) => listVisibleSlots(root[role], getSlotAction)),
  ];

  return (
    <ListGroup>
      {slots.map((slot, index) => {
        const onPress = getSlotAction?.(slot);
        const { relation, title, detail, label } = describeSlot(slot, !!onPress);
        return (
          <ListRow
            key={index}
            aria-label={label}
            title={slot.child[slot.role] ? `${relation}: ${title}` : relation}
            subtitle={detail}
            onPress={onPress}
          />
        );
      })}
    </ListGroup>
  );
}
