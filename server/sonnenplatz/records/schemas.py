import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, TypeAdapter
from typing_extensions import TypeAliasType

from sonnenplatz.animals.schemas import AnimalProfile, PastDate
from sonnenplatz.records.models import RecordKind
from sonnenplatz.schemas import ApiModel, RequiredLongText, RequiredShortText

MIN_GRAMS = 0.01
MAX_GRAMS = 500_000
MAX_FOOD_COUNT = 999

Grams = Annotated[
    float, Field(ge=MIN_GRAMS, le=MAX_GRAMS), AfterValidator(lambda grams: round(grams, 2))
]


class FeedingContent(ApiModel):
    date: PastDate
    food: RequiredShortText
    count: int = Field(default=1, ge=1, le=MAX_FOOD_COUNT)
    refused: bool = False


class WeightContent(ApiModel):
    date: PastDate
    grams: Grams


class SheddingContent(ApiModel):
    date: PastDate
    complete: bool = True


class DiaryContent(ApiModel):
    date: PastDate
    text: RequiredLongText


class CreateRecordRequest(ApiModel):
    client_id: UUID


class CreateFeedingRequest(CreateRecordRequest, FeedingContent):
    pass


class CreateWeightRequest(CreateRecordRequest, WeightContent):
    pass


class CreateSheddingRequest(CreateRecordRequest, SheddingContent):
    pass


class CreateDiaryEntryRequest(CreateRecordRequest, DiaryContent):
    pass


class UpdateFeedingRequest(FeedingContent):
    kind: Literal[RecordKind.FEEDING]


class UpdateWeightRequest(WeightContent):
    kind: Literal[RecordKind.WEIGHT]


class UpdateSheddingRequest(SheddingContent):
    kind: Literal[RecordKind.SHEDDING]


class UpdateDiaryEntryRequest(DiaryContent):
    kind: Literal[RecordKind.DIARY]


UpdateRecordRequest = (
    UpdateFeedingRequest | UpdateWeightRequest | UpdateSheddingRequest | UpdateDiaryEntryRequest
)


class StoredEntry(ApiModel):
    id: UUID
    client_id: UUID
    created_at: datetime.datetime
    date: datetime.date


class FeedingEntry(StoredEntry):
    kind: Literal[RecordKind.FEEDING]
    food: str
    count: int
    refused: bool


class WeightEntry(StoredEntry):
    kind: Literal[RecordKind.WEIGHT]
    grams: float


class ShedEntry(StoredEntry):
    kind: Literal[RecordKind.SHEDDING]
    complete: bool


class DiaryEntry(StoredEntry):
    kind: Literal[RecordKind.DIARY]
    text: str


RecordEntry = TypeAliasType("RecordEntry", FeedingEntry | WeightEntry | ShedEntry | DiaryEntry)

RECORD_ENTRY_ADAPTER: TypeAdapter[RecordEntry] = TypeAdapter(
    Annotated[RecordEntry, Field(discriminator="kind")]
)


class AnimalSnapshot(AnimalProfile):
    """What the app stores of an animal. `lastFedOn` ignores refused feedings."""

    revision: int
    last_fed_on: datetime.date | None
    recent_records: list[RecordEntry]


class AnimalChanges(ApiModel):
    """The animals that changed after a revision, oldest change first.

    Deleted animals are not listed: a client that holds more than `totalCount` starts again at
    revision 0. A null `writableIds` means that every animal is writable.
    """

    items: list[AnimalSnapshot]
    has_more: bool
    total_count: int
    writable_ids: list[UUID] | None


class SavedRecord(ApiModel):
    """Includes the animal, so that a write needs no refetch."""

    record: RecordEntry
    animal: AnimalSnapshot


class WeightPoint(ApiModel):
    date: datetime.date
    grams: float
