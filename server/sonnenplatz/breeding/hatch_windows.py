"""A hatch window is never stored, so it follows each edit of a clutch, a female or a species."""

from datetime import date, timedelta

from sqlalchemy import Date, ScalarSelect, func, select
from sqlalchemy.orm import InstrumentedAttribute

from sonnenplatz.animals.models import Animal
from sonnenplatz.breeding.models import Clutch, Mating
from sonnenplatz.breeding.schemas import HatchWindow
from sonnenplatz.species.models import Species


def predict_hatch_window(clutch: Clutch) -> HatchWindow | None:
    species = clutch.mating.species
    if clutch.is_litter or not (species and species.incub_min_days and species.incub_max_days):
        return None
    return HatchWindow(
        start=clutch.laid_date + timedelta(days=species.incub_min_days),
        end=clutch.laid_date + timedelta(days=species.incub_max_days),
    )


def select_window_start() -> ScalarSelect[date]:
    return _select_window_bound(Species.incub_min_days)


def select_window_end() -> ScalarSelect[date]:
    return _select_window_bound(Species.incub_max_days)


def _select_window_bound(day_count: InstrumentedAttribute[int | None]) -> ScalarSelect[date]:
    """Correlates with the enclosing `Clutch`, and is null without a prediction."""
    species_id = func.coalesce(Animal.species_id, Mating.deleted_female_species_id)
    return (
        select((Clutch.laid_date + day_count).cast(Date))
        .select_from(Mating)
        .outerjoin(Mating.female)
        .join(Species, Species.id == species_id)
        .where(Mating.id == Clutch.mating_id)
        .correlate(Clutch)
        .scalar_subquery()
    )
