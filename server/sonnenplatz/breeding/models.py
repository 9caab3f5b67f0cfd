import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Connection,
    ForeignKey,
    Index,
    UniqueConstraint,
    event,
    text,
    update,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.animals.models import Animal
from sonnenplatz.database import Base, Entity
from sonnenplatz.species.models import ReproductionMode, Species


class ClutchStatus(StrEnum):
    INCUBATING = "incubating"
    HATCHED = "hatched"
    FAILED = "failed"


class Mating(Entity):
    """A male with neither `male_id` nor `external_male` is unknown."""

    __tablename__ = "matings"
    __table_args__ = (
        UniqueConstraint("owner_id", "client_id"),
        CheckConstraint("num_nonnulls(male_id, external_male) <= 1", name="one_male"),
        CheckConstraint("num_nonnulls(female_id, deleted_female_name) = 1", name="one_female"),
        Index(None, "owner_id", "date", "id"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID]
    male_id: Mapped[UUID | None] = mapped_column(ForeignKey("animals.id"), index=True)
    external_male: Mapped[str | None]
    female_id: Mapped[UUID | None] = mapped_column(ForeignKey("animals.id"), index=True)
    date: Mapped[datetime.date]
    note: Mapped[str] = mapped_column(default="")

    # Written by `unlink_deleted_parent`.
    deleted_female_name: Mapped[str | None]
    deleted_female_species_id: Mapped[UUID | None] = mapped_column(ForeignKey("species.id"))
    deleted_female_custom_species_name: Mapped[str | None]

    male: Mapped[Animal | None] = relationship(foreign_keys=male_id, lazy="raise")
    female: Mapped[Animal | None] = relationship(foreign_keys=female_id, lazy="raise")
    deleted_female_species: Mapped[Species | None] = relationship(lazy="raise")

    @property
    def male_name(self) -> str | None:
        return self.male.name if self.male else self.external_male

    @property
    def female_name(self) -> str | None:
        return self.female.name if self.female else self.deleted_female_name

    @property
    def species(self) -> Species | None:
        return self.female.species if self.female else self.deleted_female_species

    @property
    def custom_species_name(self) -> str | None:
        if self.female:
            return self.female.custom_species_name
        return self.deleted_female_custom_species_name

    @property
    def is_live_bearing(self) -> bool:
        species = self.species
        return species is not None and species.reproduction_mode == ReproductionMode.LIVE_BEARING


class Clutch(Entity):
    """A clutch or, without the egg fields, a litter, whose `laid_date` is the birth date."""

    __tablename__ = "clutches"
    __table_args__ = (
        UniqueConstraint("owner_id", "client_id"),
        UniqueConstraint("owner_id", "year", "number"),
        CheckConstraint("(eggs IS NULL) = (fertile IS NULL)", name="egg_counts_together"),
        CheckConstraint(
            "0 <= hatched_count AND hatched_count <= fertile AND fertile <= eggs",
            name="ordered_counts",
        ),
        CheckConstraint("(status = 'hatched') = (hatched_count > 0)", name="status_matches_count"),
        Index(None, "owner_id", "laid_date", "id"),
        Index(None, "mating_id", "laid_date", "id"),
        Index("ix_clutches_incubating", "owner_id", postgresql_where=text("status = 'incubating'")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID]
    mating_id: Mapped[UUID] = mapped_column(ForeignKey("matings.id", ondelete="CASCADE"))
    # `number` counts the owner's clutches within `year`, the year of `laid_date`.
    year: Mapped[int]
    number: Mapped[int]
    laid_date: Mapped[datetime.date]
    eggs: Mapped[int | None]
    fertile: Mapped[int | None]
    incub_temp_c: Mapped[float | None]
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[ClutchStatus] = mapped_column(default=ClutchStatus.INCUBATING)
    hatched_count: Mapped[int] = mapped_column(default=0)
    hatch_date: Mapped[datetime.date | None]
    # The start of the hatch window that the last reminder announced.
    reminded_window_start: Mapped[datetime.date | None]

    mating: Mapped[Mating] = relationship(lazy="raise")

    @property
    def code(self) -> str:
        return f"{self.year}-{self.number:02}"

    @property
    def is_litter(self) -> bool:
        return self.eggs is None


class Hatchling(Base):
    """Links an animal profile to the clutch that it was created from."""

    __tablename__ = "hatchlings"

    animal_id: Mapped[UUID] = mapped_column(
        ForeignKey("animals.id", ondelete="CASCADE"), primary_key=True
    )
    clutch_id: Mapped[UUID] = mapped_column(
        ForeignKey("clutches.id", ondelete="CASCADE"), index=True
    )


@event.listens_for(Animal, "before_delete")
def unlink_deleted_parent(_mapper: object, connection: Connection, animal: Animal) -> None:
    """Keep the name of a deleted `animal`, and a female's species, in its matings."""
    connection.execute(
        update(Mating)
        .where(Mating.male_id == animal.id)
        .values(male_id=None, external_male=animal.name)
    )
    connection.execute(
        update(Mating)
        .where(Mating.female_id == animal.id)
        .values(
            female_id=None,
            deleted_female_name=animal.name,
            deleted_female_species_id=animal.species_id,
            deleted_female_custom_species_name=animal.custom_species_name,
        )
    )
