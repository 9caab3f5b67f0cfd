"""Keeps every pedigree free of cycles and of parents that cannot be."""

import calendar
from datetime import date
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.animals.errors import (
    FatherIsFemaleError,
    MotherIsMaleError,
    OffspringNotYoungerError,
    ParentNotOlderError,
    ParentsIdenticalError,
    PedigreeCycleError,
    SexConflictsWithOffspringError,
)
from sonnenplatz.animals.models import Animal
from sonnenplatz.birth_dates import DatePrecision
from sonnenplatz.errors import NotFoundError
from sonnenplatz.sex import Sex


async def check_parentage(session: AsyncSession, *, animal: Animal) -> None:
    """Check a new or changed `animal` against its parents and its offspring.

    The caller holds the owner's lock. `animal` does not need to be flushed.
    """
    # A flush would fail on the foreign key of an unknown parent before it can be named.
    with session.no_autoflush:
        father = await _load_parent(session, animal, animal.father_id, field="fatherId")
        mother = await _load_parent(session, animal, animal.mother_id, field="motherId")
        _check_parents(animal, father=father, mother=mother)
        for child in await _list_offspring(session, animal):
            _check_child(animal, child)


async def _load_parent(
    session: AsyncSession, animal: Animal, parent_id: UUID | None, *, field: str
) -> Animal | None:
    """Return the parent. Refuse another owner's animal and one that would close a cycle."""
    if parent_id is None:
        return None
    parent = await session.get(Animal, parent_id)
    if parent is None or parent.owner_id != animal.owner.id:
        raise NotFoundError(f"{field} {parent_id} does not exist", field=field)
    if await _is_in_lineage(session, animal_id=animal.id, descendant_id=parent_id):
        raise PedigreeCycleError(
            f"{field} {parent_id} would make animal {animal.id} its own ancestor", field=field
        )
    return parent


async def _is_in_lineage(session: AsyncSession, *, animal_id: UUID, descendant_id: UUID) -> bool:
    """Tell whether `animal_id` is `descendant_id` or one of its ancestors at any depth."""
    select_links = select(Animal.id, Animal.father_id, Animal.mother_id)
    lineage = select_links.where(Animal.id == descendant_id).cte(recursive=True)
    # UNION visits an ancestor once, however many branches of a line breeding lead to it.
    lineage = lineage.union(
        select_links.join(lineage, Animal.id.in_([lineage.c.father_id, lineage.c.mother_id]))
    )
    return bool(await session.scalar(select(exists().where(lineage.c.id == animal_id))))


async def _list_offspring(session: AsyncSession, animal: Animal) -> list[Animal]:
    # An animal gets its id with the first flush.
    if not animal.id:
        return []
    is_offspring = or_(Animal.father_id == animal.id, Animal.mother_id == animal.id)
    return list(await session.scalars(select(Animal).where(is_offspring)))


def check_parent_roles(*, father: Animal | None, mother: Animal | None) -> None:
    if father and father.sex == Sex.FEMALE:
        raise FatherIsFemaleError(f"fatherId {father.id} is female", field="fatherId")
    if mother and mother.sex == Sex.MALE:
        raise MotherIsMaleError(f"motherId {mother.id} is male", field="motherId")
    if father and father is mother:
        raise ParentsIdenticalError(f"fatherId and motherId are both {father.id}")


def _check_parents(animal: Animal, *, father: Animal | None, mother: Animal | None) -> None:
    check_parent_roles(father=father, mother=mother)
    for parent in (father, mother):
        if parent and not _can_be_older(parent, animal):
            raise ParentNotOlderError(
                f"birthDate {animal.birth_date} is not after {parent.birth_date},"
                f" the birth date of parent {parent.id}",
                field="birthDate",
            )


def _check_child(animal: Animal, child: Animal) -> None:
    impossible_sex = Sex.FEMALE if child.father_id == animal.id else Sex.MALE
    if animal.sex == impossible_sex:
        raise SexConflictsWithOffspringError(
            f"sex {animal.sex} contradicts the role as a parent of {child.id}", field="sex"
        )
    if not _can_be_older(animal, child):
        raise OffspringNotYoungerError(
            f"birthDate {animal.birth_date} is not before {child.birth_date},"
            f" the birth date of offspring {child.id}",
            field="birthDate",
        )


def _can_be_older(parent: Animal, child: Animal) -> bool:
    """Compare the parent's earliest possible birthday with the child's latest."""
    if parent.birth_date is None or child.birth_date is None:
        return True
    return parent.birth_date < _get_period_end(child.birth_date, child.birth_date_precision)


def _get_period_end(start: date, precision: DatePrecision | None) -> date:
    if precision == DatePrecision.YEAR:
        return start.replace(month=12, day=31)
    if precision == DatePrecision.MONTH:
        _, day_count = calendar.monthrange(start.year, start.month)
        return start.replace(day=day_count)
    return start
