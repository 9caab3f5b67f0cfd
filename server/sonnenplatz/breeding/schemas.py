import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sonnenplatz.animals.schemas import FeedingIntervalDays, PastDate
from sonnenplatz.breeding.models import ClutchStatus
from sonnenplatz.schemas import ApiModel, LongText, OptionalShortText, constrain_text
from sonnenplatz.species.schemas import SpeciesSummary

MAX_CLUTCH_SIZE = 2000
MAX_INCUBATION_TEMPERATURE_C = 45
MAX_NAME_PREFIX_LENGTH = 20

ClutchCount = Annotated[int, Field(ge=0, le=MAX_CLUTCH_SIZE)]
PositiveClutchCount = Annotated[int, Field(ge=1, le=MAX_CLUTCH_SIZE)]


class MatingContent(ApiModel):
    """`maleId` takes precedence over `externalMale`. With neither, the male is unknown."""

    female_id: UUID | None = Field(description="Null only keeps a deleted female.")
    male_id: UUID | None = None
    external_male: OptionalShortText = None
    date: PastDate
    note: LongText = ""


class CreateMatingRequest(MatingContent):
    client_id: UUID


class MatingDetail(ApiModel):
    """The species is the female's."""

    id: UUID
    male_id: UUID | None
    male_name: str | None
    female_id: UUID | None
    female_name: str
    species: SpeciesSummary | None
    custom_species_name: str | None
    is_live_bearing: bool
    date: datetime.date
    note: str


class MatingItem(MatingDetail):
    clutch_count: int


class ClutchContent(ApiModel):
    """A clutch needs `eggs` and `fertile`. A litter needs `bornCount` and takes no egg field."""

    laid_date: PastDate
    eggs: PositiveClutchCount | None = None
    fertile: ClutchCount | None = None
    incub_temp_c: Annotated[float, Field(ge=0, le=MAX_INCUBATION_TEMPERATURE_C)] | None = None
    born_count: ClutchCount | None = None
    note: LongText = ""


class CreateClutchRequest(ClutchContent):
    client_id: UUID
    mating_id: UUID


class RecordHatchRequest(ApiModel):
    hatched_count: PositiveClutchCount
    hatch_date: PastDate


class CreateHatchlingsRequest(ApiModel):
    """`namePrefix` defaults to the clutch's `suggestedNamePrefix`."""

    hatch_date: PastDate
    name_prefix: Annotated[
        str, constrain_text(max_length=MAX_NAME_PREFIX_LENGTH, is_single_line=True)
    ] = ""
    morph: OptionalShortText = None
    enclosure: OptionalShortText = None
    feeding_interval_days: FeedingIntervalDays | None = None


class ClutchStage(StrEnum):
    INCUBATING = "incubating"
    FINISHED = "finished"


class ClutchAction(StrEnum):
    RECORD_HATCH = "record_hatch"
    CREATE_PROFILES = "create_profiles"
    FAIL = "fail"
    REOPEN = "reopen"


class HatchWindow(ApiModel):
    start: datetime.date
    end: datetime.date


class ClutchItem(ApiModel):
    id: UUID
    code: str
    mating_id: UUID
    mating: MatingDetail
    is_litter: bool
    laid_date: datetime.date
    eggs: int | None
    fertile: int | None
    incub_temp_c: float | None
    status: ClutchStatus
    hatched_count: int
    hatch_date: datetime.date | None
    hatch_window: HatchWindow | None = None


class ClutchDetail(ClutchItem):
    note: str
    reminder_date: datetime.date | None
    hatchling_ids: list[UUID]
    missing_profile_count: int
    suggested_name_prefix: str
    actions: list[ClutchAction]
