import type { ReactElement } from "react";

import { AnimalThumbnail } from "@/components/animals/animal-thumbnail";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import {
  describeSlot,
  listVisibleSlots,
  PARENT_FIELDS,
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
        const parent = slot.child[slot.role];
        const onPress = getSlotAction?.(slot);
        const { relation, title, detail, label } = describeSlot(slot, !!onPress);
        return (
          <ListRow
            key={index}
            aria-label={label}
            leading={
              parent?.isExternal === false ? (
                <AnimalThumbnail animal={parent} />
              ) : (
                <IconDisc
                  icon={`gender-${PARENT_FIELDS[slot.role].sex}`}
                  tone="neutral"
                  size={48}
                />
              )
            }
            title={parent ? title : relation}
            subtitle={parent ? `${relation}\n${detail}` : detail}
            onPress={onPress}
          />
        );
      })}
    </ListGroup>
  );
}
