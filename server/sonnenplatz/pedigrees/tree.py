"""Builds the public view of an animal, its parents and its grandparents."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.animals.ancestry import parse_snapshot
from sonnenplatz.animals.models import Animal
from sonnenplatz.animals.schemas import PedigreeAnimal
from sonnenplatz.sex import Sex
from sonnenplatz.species.schemas import SpeciesSummary

GENERATION_COUNT = 3


async def build_pedigree(session: AsyncSession, *, animal_id: UUID) -> PedigreeAnimal | None:
    """Run one query per generation. Return None if the animal does not exist."""
    animals_by_id: dict[UUID, Animal] = {}
    generation_ids = {animal_id}
    for _ in range(GENERATION_COUNT):
        statement = select(Animal).where(Animal.id.in_(generation_ids))
        generation = list(await session.scalars(statement.options(joinedload(Animal.species))))
        animals_by_id |= {animal.id: animal for animal in generation}
        generation_ids = {
            parent_id
            for animal in generation
            for parent_id in (animal.father_id, animal.mother_id)
            if parent_id
        }
        if not generation_ids:
            break
    return _build_node(animal_id, animals_by_id, generation_count=GENERATION_COUNT)


def _build_node(
    animal_id: UUID | None, animals_by_id: dict[UUID, Animal], *, generation_count: int
) -> PedigreeAnimal | None:
    animal = animals_by_id.get(animal_id) if animal_id else None
    if animal is None:
        return None
    node = PedigreeAnimal(
        name=animal.name,
        sex=animal.sex,
        species=SpeciesSummary.model_validate(animal.species) if animal.species else None,
        custom_species_name=animal.custom_species_name,
        morph=animal.morph,
        birth_date=animal.birth_date,
        birth_date_precision=animal.birth_date_precision,
        photo_id=animal.photo_ids[0] if animal.photo_ids else None,
    )
    if generation_count > 1:
        father = _build_node(animal.father_id, animals_by_id, generation_count=generation_count - 1)
        mother = _build_node(animal.mother_id, animals_by_id, generation_count=generation_count - 1)
        father = father or _truncate_tree(
            parse_snapshot(animal.father_snapshot), generation_count - 1
        )
        mother = mother or _truncate_tree(
            parse_snapshot(animal.mother_snapshot), generation_count - 1
        )
        node.father = father or _build_external_node(animal.external_father, Sex.MALE)
        node.mother = mother or _build_external_node(animal.external_mother, Sex.FEMALE)
    return node


def _truncate_tree(node: PedigreeAnimal | None, generation_count: int) -> PedigreeAnimal | None:
    if node is None or generation_count == 0:
        return None
    node.father = _truncate_tree(node.father, generation_count - 1)
    node.mother = _truncate_tree(node.mother, generation_count - 1)
    return node


def _build_external_node(name: str | None, sex: Sex) -> PedigreeAnimal | None:
    return PedigreeAnimal(name=name, sex=sex, is_external=True) if name else None
