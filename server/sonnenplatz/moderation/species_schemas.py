from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from sonnenplatz.schemas import ApiModel, RequiredShortText, constrain_text
from sonnenplatz.species.models import (
    DEFAULT_POPULARITY_RANK,
    EuAnnex,
    ReproductionMode,
    SpeciesGroup,
    TradeProhibitionBasis,
)

MAX_NAME_COUNT = 50
MAX_INCUBATION_DAYS = 730


NameList = Annotated[list[RequiredShortText], Field(max_length=MAX_NAME_COUNT)]
IncubationDays = Annotated[int, Field(ge=1, le=MAX_INCUBATION_DAYS)]


class SpeciesContent(ApiModel):
    """An empty `taxonKey` is derived from `scientificName`."""

    scientific_name: Annotated[RequiredShortText, AfterValidator(str.capitalize)]
    german_name: RequiredShortText
    english_name: RequiredShortText
    group: SpeciesGroup
    taxon_key: Annotated[str, constrain_text(max_length=200, is_single_line=True)] = ""
    synonyms: NameList
    trade_names: NameList
    popularity_rank: Annotated[int, Field(ge=1, le=DEFAULT_POPULARITY_RANK)] = (
        DEFAULT_POPULARITY_RANK
    )
    reproduction_mode: ReproductionMode
    incub_min_days: IncubationDays | None
    incub_max_days: IncubationDays | None
    eu_annex: EuAnnex | None
    is_nationally_protected: bool
    is_reporting_exempt: bool
    trade_prohibition_basis: TradeProhibitionBasis | None
    is_dangerous: bool
    legal_status_checked_on: date | None


class CreateSpeciesRequest(SpeciesContent):
    """`requestedName` is a keepers' request that the new species resolves."""

    client_id: UUID
    requested_name: RequiredShortText | None = None


class ManagedSpecies(SpeciesContent):
    id: UUID


class SpeciesRequest(ApiModel):
    """The animals recorded under one typed name, whatever its letter case."""

    id: str
    name: str
    animal_count: int


class SpeciesRequestDecision(ApiModel):
    """A null `speciesId` dismisses the request."""

    name: RequiredShortText
    species_id: UUID | None
