from datetime import date
from typing import Self
from uuid import UUID

from sonnenplatz.schemas import ApiModel
from sonnenplatz.species.models import (
    EuAnnex,
    ReproductionMode,
    Species,
    SpeciesGroup,
    TradeProhibitionBasis,
)
from sonnenplatz.species.protection import Protection, derive_protection


class SpeciesSummary(ApiModel):
    id: UUID
    german_name: str
    english_name: str
    scientific_name: str
    group: SpeciesGroup


class SpeciesAttributes(SpeciesSummary):
    """The fields that the bundled CSV file and `SpeciesDetail` share."""

    taxon_key: str
    synonyms: list[str]
    trade_names: list[str]
    reproduction_mode: ReproductionMode
    incub_min_days: int | None = None
    incub_max_days: int | None = None
    eu_annex: EuAnnex | None = None
    is_nationally_protected: bool
    is_reporting_exempt: bool
    trade_prohibition_basis: TradeProhibitionBasis | None = None
    is_dangerous: bool
    legal_status_checked_on: date | None = None


class SpeciesDetail(SpeciesAttributes):
    is_trade_prohibited: bool
    protection: Protection

    @classmethod
    def from_species(cls, species: Species) -> Self:
        return cls(
            **dict(SpeciesAttributes.model_validate(species)),
            is_trade_prohibited=species.is_trade_prohibited,
            protection=derive_protection(species),
        )
