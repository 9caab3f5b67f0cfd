from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from sonnenplatz.animals.models import MAX_FEEDING_INTERVAL_DAYS, AnimalOrigin
from sonnenplatz.birth_dates import MIN_BIRTH_DATE, DatePrecision
from sonnenplatz.clock import is_future_date
from sonnenplatz.schemas import ApiModel, OptionalShortText, RequiredShortText
from sonnenplatz.sex import Sex
from sonnenplatz.species.schemas import SpeciesSummary

MAX_ANIMAL_PHOTOS = 10
MAX_SELECTED_ANIMAL_COUNT = 2000


def check_date_is_not_future(value: date) -> date:
    if is_future_date(value):
        raise ValueError(f"{value} is in the future")
    return value


PastDate = Annotated[date, Field(ge=MIN_BIRTH_DATE), AfterValidator(check_date_is_not_future)]
FeedingIntervalDays = Annotated[int, Field(ge=1, le=MAX_FEEDING_INTERVAL_DAYS)]


class AnimalContent(ApiModel):
    """Needs `speciesId` or `customSpeciesName`. An id takes precedence over its typed name."""

    name: RequiredShortText
    species_id: UUID | None = None
    custom_species_name: OptionalShortText = None
    subspecies: OptionalShortText = None
    morph: OptionalShortText = None
    sex: Sex = Sex.UNKNOWN
    birth_date: Annotated[date, Field(ge=MIN_BIRTH_DATE)] | None = None
    birth_date_precision: DatePrecision | None = None
    photo_ids: list[UUID] = Field(default=[], max_length=MAX_ANIMAL_PHOTOS)
    enclosure: OptionalShortText = None
    feeding_interval_days: FeedingIntervalDays | None = None
    is_brumating: bool = False
    origin: AnimalOrigin | None = None
    acquisition_date: PastDate | None = None
    marking: OptionalShortText = None
    certificate_number: OptionalShortText = None
    father_id: UUID | None = None
    mother_id: UUID | None = None
    external_father: OptionalShortText = None
    external_mother: OptionalShortText = None


class CreateAnimalRequest(AnimalContent):
    client_id: UUID


class UpdateAnimalRequest(AnimalContent):
    """Omitted fields keep their value, except that a typed name replaces the stored id."""

    name: RequiredShortText = ""


class AnimalSelection(ApiModel):
    animal_ids: list[UUID] = Field(min_length=1, max_length=MAX_SELECTED_ANIMAL_COUNT)


class UpdateHusbandryRequest(AnimalSelection):
    """Omitted fields keep the value of each animal."""

    enclosure: OptionalShortText = None
    feeding_interval_days: FeedingIntervalDays | None = None
    is_brumating: bool = False


class PedigreeAnimal(ApiModel):
    """All that others may read of an animal. An external parent has only a name and a sex.

    Parent snapshots store it, so a new field needs a default.
    """

    name: str
    sex: Sex
    is_external: bool = False
    species: SpeciesSummary | None = None
    custom_species_name: str | None = None
    morph: str | None = None
    birth_date: date | None = None
    birth_date_precision: DatePrecision | None = None
    photo_id: UUID | None = None
    father: "PedigreeAnimal | None" = None
    mother: "PedigreeAnimal | None" = None


class AnimalProfile(ApiModel):
    """What only the owner reads."""

    id: UUID
    name: str
    species_id: UUID | None
    species: SpeciesSummary | None
    custom_species_name: str | None
    subspecies: str | None
    morph: str | None
    sex: Sex
    birth_date: date | None
    birth_date_precision: DatePrecision | None
    photo_ids: list[UUID]
    enclosure: str | None
    feeding_interval_days: int | None
    is_brumating: bool
    brumation_ended_on: date | None
    archived: bool
    origin: AnimalOrigin | None
    acquisition_date: date | None
    marking: str | None
    certificate_number: str | None
    father_id: UUID | None
    mother_id: UUID | None
    external_father: str | None
    external_mother: str | None
    father_snapshot: PedigreeAnimal | None
    mother_snapshot: PedigreeAnimal | None
    share_token: str | None
    created_at: datetime
