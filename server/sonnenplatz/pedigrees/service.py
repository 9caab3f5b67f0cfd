"""Shares a pedigree under a random token. `animal` comes from `lock_own_animal`."""

import secrets

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.animals.models import Animal
from sonnenplatz.config import Settings
from sonnenplatz.errors import NotFoundError
from sonnenplatz.languages import Language
from sonnenplatz.pedigrees.labels import Label
from sonnenplatz.pedigrees.schemas import PedigreeShare, PublicPedigree
from sonnenplatz.pedigrees.tree import build_pedigree
from sonnenplatz.sex import SEX_NOTATIONS

TOKEN_BYTE_COUNT = 16


def share_pedigree(animal: Animal) -> None:
    """Keep an existing token, because its QR code may be printed."""
    animal.share_token = animal.share_token or secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def withdraw_share(animal: Animal) -> None:
    animal.share_token = None


def build_share(settings: Settings, *, animal: Animal) -> PedigreeShare:
    token = animal.share_token
    url = f"{settings.public_url}/share/pedigree/{token}" if token else None
    return PedigreeShare(token=token, url=url)


def build_label(settings: Settings, *, animal: Animal, language: Language) -> Label:
    url = build_share(settings, animal=animal).url
    if url is None:
        raise NotFoundError(f"The pedigree of animal {animal.id} is not shared")
    species_name, scientific_name = animal.custom_species_name or "", ""
    if species := animal.species:
        species_name = species.english_name if language == Language.ENGLISH else species.german_name
        scientific_name = species.scientific_name
    sex = SEX_NOTATIONS[animal.sex]
    return Label(
        url=url,
        name=animal.name,
        species_name=species_name,
        scientific_name=scientific_name,
        morph=animal.morph or "",
        sex_and_birth_year=f"{sex} · {animal.birth_date.year}" if animal.birth_date else sex,
    )


async def find_public_pedigree(session: AsyncSession, *, token: str) -> PublicPedigree | None:
    """Return None for an unknown or withdrawn token, and for a suspended or deleted keeper."""
    # PostgreSQL refuses a text parameter that contains NUL.
    if not token.isprintable():
        return None
    statement = (
        select(Animal.id, User.display_name)
        .join(Animal.owner)
        .where(Animal.share_token == token, User.suspended_at.is_(None), User.deleted_at.is_(None))
    )
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        return None
    animal = await build_pedigree(session, animal_id=row.id)
    return PublicPedigree(keeper_name=row.display_name, animal=animal) if animal else None
