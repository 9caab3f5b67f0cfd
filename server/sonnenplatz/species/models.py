from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, Text, event
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sonnenplatz.database import Entity
from sonnenplatz.text_search import build_search_text, normalize_text

DEFAULT_POPULARITY_RANK = 1000


class SpeciesGroup(StrEnum):
    SNAKE = "snake"
    GECKO = "gecko"
    AGAMA = "agama"
    CHAMELEON = "chameleon"
    MONITOR = "monitor"
    IGUANA = "iguana"
    SKINK = "skink"
    OTHER_LIZARD = "other_lizard"
    TORTOISE = "tortoise"
    TURTLE = "turtle"
    FROG = "frog"
    SALAMANDER = "salamander"
    SPIDER = "spider"
    OTHER_INVERTEBRATE = "other_invertebrate"


class ReproductionMode(StrEnum):
    EGG_LAYING = "egg_laying"
    LIVE_BEARING = "live_bearing"


class EuAnnex(StrEnum):
    """An annex of Regulation (EC) 338/97. C and D regulate only imports."""

    A = "A"
    B = "B"
    C = "C"
    D = "D"


class TradeProhibitionBasis(StrEnum):
    """Regulation (EU) 1143/2014 on invasive species, or § 3 BArtSchV."""

    EU_1143_2014 = "eu_1143_2014"
    BARTSCHV_SECTION_3 = "bartschv_section_3"


class Species(Entity):
    """A species, or a subspecies whose legal status differs from that of its species."""

    __tablename__ = "species"
    __table_args__ = (
        CheckConstraint(
            "(incub_min_days IS NULL) = (incub_max_days IS NULL)"
            " AND incub_min_days BETWEEN 1 AND incub_max_days",
            name="incubation_range",
        ),
        CheckConstraint(
            "reproduction_mode = 'egg_laying' OR incub_min_days IS NULL",
            name="incubation_needs_eggs",
        ),
        Index(None, "popularity_rank", "german_name", "id"),
    )

    scientific_name: Mapped[str] = mapped_column(unique=True)
    german_name: Mapped[str]
    english_name: Mapped[str]
    group: Mapped[SpeciesGroup]
    taxon_key: Mapped[str]
    # Other scientific names, including those of subspecies that share the row's legal status.
    synonyms: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    trade_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # 1 is the most commonly kept species.
    popularity_rank: Mapped[int] = mapped_column(default=DEFAULT_POPULARITY_RANK)

    reproduction_mode: Mapped[ReproductionMode]
    incub_min_days: Mapped[int | None]
    incub_max_days: Mapped[int | None]

    # Read these through `protection.derive_protection`.
    eu_annex: Mapped[EuAnnex | None]
    is_nationally_protected: Mapped[bool] = mapped_column(default=False)
    is_reporting_exempt: Mapped[bool] = mapped_column(default=False)
    trade_prohibition_basis: Mapped[TradeProhibitionBasis | None]
    is_dangerous: Mapped[bool] = mapped_column(default=False)
    legal_status_checked_on: Mapped[date | None]

    # Set when a moderator edits the row; `load_species` then leaves it unchanged.
    edited_at: Mapped[datetime | None]

    # Written by `update_search_columns`.
    search_text: Mapped[str]
    normalized_names: Mapped[list[str]] = mapped_column(ARRAY(Text))

    @property
    def is_trade_prohibited(self) -> bool:
        return self.trade_prohibition_basis is not None

    @property
    def scientific_names(self) -> list[str]:
        # The array columns are None until their defaults are applied by the INSERT.
        return [self.scientific_name, *(self.synonyms or [])]

    @property
    def common_names(self) -> list[str]:
        return [self.german_name, self.english_name, *(self.trade_names or [])]


@event.listens_for(Species, "before_insert")
@event.listens_for(Species, "before_update")
def update_search_columns(_mapper: object, _connection: object, species: Species) -> None:
    names = [*species.common_names, *species.scientific_names]
    species.search_text = build_search_text(*names)
    species.normalized_names = [normalize_text(name) for name in names]
