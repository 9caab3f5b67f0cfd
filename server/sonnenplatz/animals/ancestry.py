"""The parent snapshots of a transferred animal. Each photo in them holds one media reference."""

from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.animals.models import Animal
from sonnenplatz.animals.schemas import PedigreeAnimal
from sonnenplatz.media.service import detach_media
from sonnenplatz.schemas import clean_line


def list_nodes(node: PedigreeAnimal | None) -> list[PedigreeAnimal]:
    """Return `node` and all its ancestors."""
    return [node, *list_nodes(node.father), *list_nodes(node.mother)] if node else []


def parse_snapshot(snapshot: dict[str, Any] | None) -> PedigreeAnimal | None:
    return PedigreeAnimal.model_validate(snapshot) if snapshot else None


def store_parent_snapshots(animal: Animal, *, pedigree: PedigreeAnimal) -> None:
    if father := pedigree.father:
        animal.external_father = father.name
        animal.father_snapshot = father.model_dump(mode="json")
    if mother := pedigree.mother:
        animal.external_mother = mother.name
        animal.mother_snapshot = mother.model_dump(mode="json")


async def drop_replaced_snapshots(session: AsyncSession, *, animal: Animal) -> None:
    """Drop the snapshot of each parent that the keeper has replaced or removed."""
    if is_snapshot_replaced(animal.father_snapshot, animal.external_father):
        await detach_snapshot_photos(session, animal.father_snapshot)
        animal.father_snapshot = None
    if is_snapshot_replaced(animal.mother_snapshot, animal.external_mother):
        await detach_snapshot_photos(session, animal.mother_snapshot)
        animal.mother_snapshot = None


def is_snapshot_replaced(snapshot: dict[str, Any] | None, parent_name: str | None) -> bool:
    return snapshot is not None and clean_line(snapshot["name"]) != clean_line(parent_name or "")


async def detach_snapshot_photos(session: AsyncSession, *snapshots: dict[str, Any] | None) -> None:
    nodes = [node for snapshot in snapshots for node in list_nodes(parse_snapshot(snapshot))]
    await detach_media(session, media_ids=[node.photo_id for node in nodes if node.photo_id])
