from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    Uuid,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.accounts.models import User
from sonnenplatz.birth_dates import DatePrecision
from sonnenplatz.database import Entity
from sonnenplatz.sex import Sex
from sonnenplatz.species.models import Species

MAX_FEEDING_INTERVAL_DAYS = 365

# Assigning DEFAULT to an identity column draws its next value.
NEXT_REVISION = literal_column("DEFAULT", BigInteger)


class AnimalOrigin(StrEnum):
    OWN_BREEDING = "own_breeding"
    ACQUIRED = "acquired"
    IMPORTED = "imported"


class Animal(Entity):
    """A keeper's animal. Lock its owner before changing it, as `lock_own_animal` does."""

    __tablename__ = "animals"
    __table_args__ = (
        UniqueConstraint("owner_id", "client_id"),
        CheckConstraint("num_nonnulls(species_id, custom_species_name) = 1", name="one_species"),
        CheckConstraint("num_nonnulls(father_id, external_father) <= 1", name="one_father"),
        CheckConstraint("num_nonnulls(mother_id, external_mother) <= 1", name="one_mother"),
        CheckConstraint(
            "(birth_date IS NULL) = (birth_date_precision IS NULL)", name="birth_date_has_precision"
        ),
        CheckConstraint(
            f"feeding_interval_days BETWEEN 1 AND {MAX_FEEDING_INTERVAL_DAYS}",
            name="feeding_interval_range",
        ),
        Index(None, "owner_id", "revision"),
        Index(None, "owner_id", "archived", "created_at", "id"),
        Index(None, "custom_species_name", postgresql_where=text("species_id IS NULL")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID]
    # Grows with each change of the animal or its records. The owner's lock makes one owner's
    # revisions commit in order, so the app can ask for everything above the last one it saw.
    revision: Mapped[int] = mapped_column(BigInteger, Identity(), onupdate=NEXT_REVISION)

    name: Mapped[str]
    species_id: Mapped[UUID | None] = mapped_column(ForeignKey("species.id"))
    # The typed name of a species that the table lacks: a request to the moderators to add it.
    custom_species_name: Mapped[str | None]
    subspecies: Mapped[str | None]
    morph: Mapped[str | None]
    sex: Mapped[Sex] = mapped_column(default=Sex.UNKNOWN)
    birth_date: Mapped[date | None]
    birth_date_precision: Mapped[DatePrecision | None]
    # In display order. Each id holds one reference to its media row.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    enclosure: Mapped[str | None]
    feeding_interval_days: Mapped[int | None]
    is_brumating: Mapped[bool] = mapped_column(default=False)
    brumation_ended_on: Mapped[date | None]
    archived: Mapped[bool] = mapped_column(default=False)

    origin: Mapped[AnimalOrigin | None]
    acquisition_date: Mapped[date | None]
    marking: Mapped[str | None]
    certificate_number: Mapped[str | None]

    father_id: Mapped[UUID | None] = mapped_column(ForeignKey("animals.id"), index=True)
    mother_id: Mapped[UUID | None] = mapped_column(ForeignKey("animals.id"), index=True)
    external_father: Mapped[str | None]
    external_mother: Mapped[str | None]
    # The external parents of a transferred animal as they stood, each a `PedigreeAnimal`.
    father_snapshot: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    mother_snapshot: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    share_token: Mapped[str | None] = mapped_column(unique=True)
    # The buyer's profile of a transferred animal, until this one is restored from the archive.
    successor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("animals.id", ondelete="SET NULL"), index=True
    )

    owner: Mapped[User] = relationship(lazy="raise")
    species: Mapped[Species | None] = relationship(lazy="raise")
