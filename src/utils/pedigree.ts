import type { AnimalProfile, PedigreeAnimal } from "@/api/generated";
import { i18n } from "@/i18n";

import { getAnimalSpeciesName, haveSameSpecies, type OwnAnimal } from "./animal";
import { joinDetails } from "./join-text";

const GENERATION_COUNT = 3;

export const PARENT_ROLES = ["father", "mother"] as const;
export type ParentRole = (typeof PARENT_ROLES)[number];

export const PARENT_FIELDS = {
  father: { idField: "fatherId", nameField: "externalFather", sex: "male" },
  mother: { idField: "motherId", nameField: "externalMother", sex: "female" },
} as const;

export type PedigreeNode = Omit<PedigreeAnimal, ParentRole> & {
  /** Set only in the user's own pedigrees. */
  ownAnimal?: OwnAnimal;
  father: PedigreeNode | null;
  mother: PedigreeNode | null;
};

/** The position of one parent of `child` in a tree. It may be empty. */
export type ParentSlot = { child: PedigreeNode; role: ParentRole };

/** Returns the handler for a tap on `slot`, or `undefined` if it cannot be tapped. */
export type GetSlotAction = (slot: ParentSlot) => (() => void) | undefined;

function createExternalNode(name: string, role: ParentRole): PedigreeNode {
  return {
    name,
    sex: PARENT_FIELDS[role].sex,
    isExternal: true,
    species: null,
    customSpeciesName: null,
    morph: null,
    birthDate: null,
    birthDatePrecision: null,
    photoId: null,
    father: null,
    mother: null,
  };
}

function truncateSnapshot(node: PedigreeAnimal | null, generation: number): PedigreeNode | null {
  if (!node || generation > GENERATION_COUNT) return null;
  return {
    ...node,
    father: truncateSnapshot(node.father, generation + 1),
    mother: truncateSnapshot(node.mother, generation + 1),
  };
}

/** Builds the tree of `root` from the locally stored `animals`, so that it works offline. */
export function buildPedigree(root: OwnAnimal, animals: readonly OwnAnimal[]): PedigreeNode {
  function buildParent(
    child: OwnAnimal,
    role: ParentRole,
    generation: number,
  ): PedigreeNode | null {
    if (generation > GENERATION_COUNT) return null;
    const { idField, nameField } = PARENT_FIELDS[role];
    const parent = animals.find(({ id }) => id === child[idField]);
    if (parent) return buildNode(parent, generation);
    const snapshot = child[`${role}Snapshot`];
    if (snapshot) return truncateSnapshot(snapshot, generation);
    const externalName = child[nameField];
    return externalName ? createExternalNode(externalName, role) : null;
  }

  function buildNode(animal: OwnAnimal, generation: number): PedigreeNode {
    return {
      ...animal,
      ownAnimal: animal,
      isExternal: false,
      photoId: animal.photoIds[0] ?? null,
      father: buildParent(animal, "father", generation + 1),
      mother: buildParent(animal, "mother", generation + 1),
    };
  }

  return buildNode(root, 1);
}

/** Returns the youngest first, and keeps the order of `animals` within a clutch. */
export function listOffspring(parent: OwnAnimal, animals: readonly OwnAnimal[]): OwnAnimal[] {
  return animals
    .filter(({ fatherId, motherId }) => fatherId === parent.id || motherId === parent.id)
    .sort((first, second) => (second.birthDate ?? "").localeCompare(first.birthDate ?? ""));
}

/** Returns the other animals that have all known parents of `animal`. */
export function listSiblings(animal: OwnAnimal, animals: readonly OwnAnimal[]): OwnAnimal[] {
  const knownFields = Object.values(PARENT_FIELDS)
    .flatMap(({ idField, nameField }) => [idField, nameField])
    .filter((field) => animal[field] !== null);
  if (knownFields.length === 0) return [];
  return animals.filter(
    (other) =>
      other.id !== animal.id && knownFields.every((field) => other[field] === animal[field]),
  );
}

/** Whether `animal` has the species of `child` and, if both dates are known, is older. */
export function isLikelyParent(animal: AnimalProfile, child: AnimalProfile): boolean {
  const isOlder = !animal.birthDate || !child.birthDate || animal.birthDate < child.birthDate;
  const isOffspring = animal.fatherId === child.id || animal.motherId === child.id;
  return haveSameSpecies(animal, child) && isOlder && !isOffspring;
}

/** "Pastel het. Clown · 2020", with the species in place of a missing morph. */
export function formatMorphAndYear(
  animal: Pick<PedigreeAnimal, "morph" | "species" | "customSpeciesName" | "birthDate">,
): string {
  const [year] = animal.birthDate?.split("-") ?? [];
  return joinDetails(animal.morph ?? getAnimalSpeciesName(animal), year);
}

type SlotDescription = { relation: string; title: string; detail: string; label: string };

/** Returns the texts of a slot's card or row. `label` is its accessible name. */
export function describeSlot({ child, role }: ParentSlot, isEditable: boolean): SlotDescription {
  const parent = child[role];
  const relation = i18n.t(`pedigree.relations.${role}`, { name: child.name });
  if (!parent) {
    const detail = i18n.t(isEditable ? "pedigree.add" : "pedigree.unknown");
    return {
      relation,
      title: i18n.t(`pedigree.roles.${role}`),
      detail,
      label: `${relation} ${detail}`,
    };
  }
  const detail = parent.isExternal ? i18n.t("pedigree.external") : formatMorphAndYear(parent);
  return { relation, title: parent.name, detail, label: `${relation}: ${parent.name}, ${detail}` };
}

/** Returns both parent slots of `child`, or none if they are empty and cannot be filled. */
export function listVisibleSlots(
  child: PedigreeNode | null,
  getSlotAction?: GetSlotAction,
): ParentSlot[] {
  const slots = child ? PARENT_ROLES.map((role) => ({ child, role })) : [];
  return slots.some((slot) => slot.child[slot.role] ?? getSlotAction?.(slot)) ? slots : [];
}
