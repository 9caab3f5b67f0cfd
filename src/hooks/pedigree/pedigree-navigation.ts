import { router } from "expo-router";

import { i18n } from "@/i18n";
import type { Dialogs } from "@/services/dialogs";
import type { OwnAnimal } from "@/utils/animal";
import { PARENT_FIELDS, PARENT_ROLES, type ParentRole, type ParentSlot } from "@/utils/pedigree";

export function openPedigree(animalId: string): void {
  router.navigate({ pathname: "/animals/[id]/pedigree", params: { id: animalId } });
}

function openParentSheet(animalId: string, role: ParentRole): void {
  router.navigate({ pathname: "/half-sheets/parent", params: { animalId, role } });
}

/** A parent with a profile opens its own pedigree. An empty or external slot opens its form. */
export function getOwnSlotAction({ child, role }: ParentSlot): (() => void) | undefined {
  const parent = child[role]?.ownAnimal;
  if (parent) return () => openPedigree(parent.id);
  const isSnapshot = child[role]?.isExternal === false;
  if (isSnapshot) return undefined;

  const animal = child.ownAnimal;
  return animal && !animal.isReadOnly ? () => openParentSheet(animal.id, role) : undefined;
}

export function showParentMenu(dialogs: Dialogs, { id, name }: OwnAnimal): void {
  dialogs.showMenu({
    title: i18n.t("pedigree.editParents"),
    actions: PARENT_ROLES.map((role) => ({
      label: i18n.t(`pedigree.relations.${role}`, { name }),
      icon: `gender-${PARENT_FIELDS[role].sex}`,
      onSelect: () => openParentSheet(id, role),
    })),
  });
}
