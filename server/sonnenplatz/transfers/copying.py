"""Builds the buyer's profile. It shares no row and no file with the seller's account."""

from uuid import UUID, uuid4

from sqlalchemy import func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.animals.ancestry import list_nodes, store_parent_snapshots
from sonnenplatz.animals.models import Animal, AnimalOrigin
from sonnenplatz.animals.schemas import AnimalContent
from sonnenplatz.animals.service import insert_animal
from sonnenplatz.clock import get_current_berlin_date
from sonnenplatz.media.service import copy_media, lock_public_photo
from sonnenplatz.pedigrees.tree import build_pedigree
from sonnenplatz.records.models import Record, RecordKind
from sonnenplatz.resources import Resources

TRANSFERRED_RECORD_KINDS = (RecordKind.WEIGHT, RecordKind.SHEDDING, RecordKind.FEEDING)


async def copy_animal(
    session: AsyncSession, resources: Resources, *, animal: Animal, buyer: User
) -> Animal:
    """Both users must be locked, and the caller checks the buyer's limit."""
    photo_ids = [
        await _copy_photo(session, resources, photo_id, buyer) for photo_id in animal.photo_ids
    ]
    is_imported = animal.origin == AnimalOrigin.IMPORTED
    content = AnimalContent.model_validate(animal).model_copy(
        update={
            "photo_ids": list(filter(None, photo_ids)),
            "origin": AnimalOrigin.IMPORTED if is_imported else AnimalOrigin.ACQUIRED,
            "acquisition_date": get_current_berlin_date(),
            "enclosure": None,
            "father_id": None,
            "mother_id": None,
        }
    )
    received_animal = await insert_animal(session, owner=buyer, client_id=uuid4(), content=content)
    if pedigree := await build_pedigree(session, animal_id=animal.id):
        for ancestor in [*list_nodes(pedigree.father), *list_nodes(pedigree.mother)]:
            ancestor.photo_id = await _copy_photo(session, resources, ancestor.photo_id, buyer)
        store_parent_snapshots(received_animal, pedigree=pedigree)
    await _copy_records(session, animal, received_animal)
    return received_animal


async def _copy_photo(
    session: AsyncSession, resources: Resources, photo_id: UUID | None, buyer: User
) -> UUID | None:
    photo = await lock_public_photo(session, photo_id=photo_id)
    if photo is None:
        return None
    return (await copy_media(session, resources, media_id=photo.id, new_owner_id=buyer.id)).id


async def _copy_records(session: AsyncSession, animal: Animal, received_animal: Animal) -> None:
    columns = [column for column in Record.__table__.c if column.name not in {"id", "animal_id"}]
    rows = select(func.gen_random_uuid(), literal(received_animal.id), *columns).where(
        Record.animal_id == animal.id, Record.kind.in_(TRANSFERRED_RECORD_KINDS)
    )
    column_names = ["id", "animal_id", *(column.name for column in columns)]
    await session.execute(insert(Record).from_select(column_names, rows))
