import csv
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.species.models import DEFAULT_POPULARITY_RANK, Species
from sonnenplatz.species.schemas import SpeciesAttributes

SPECIES_FILE = Path(__file__).with_name("species.csv")
LIST_COLUMNS = ("synonyms", "trade_names")
LIST_SEPARATOR = ";"


class SpeciesRecord(SpeciesAttributes):
    """One row of `SPECIES_FILE`."""

    popularity_rank: int = DEFAULT_POPULARITY_RANK


async def load_species(session: AsyncSession) -> None:
    """Insert or update the bundled species. Rows that a moderator added or edited are kept."""
    species_by_id = {species.id: species for species in await session.scalars(select(Species))}
    ids_by_name = {species.scientific_name: species.id for species in species_by_id.values()}
    for record in read_species_records():
        is_name_taken = ids_by_name.get(record.scientific_name, record.id) != record.id
        if is_name_taken:
            continue
        species = species_by_id.get(record.id)
        if species is None:
            session.add(Species(**dict(record)))
        elif species.edited_at is None:
            for field, value in record:
                setattr(species, field, value)
    await session.flush()


def read_species_records() -> list[SpeciesRecord]:
    with SPECIES_FILE.open(encoding="utf-8", newline="") as file:
        return [_parse_row(row) for row in csv.DictReader(file)]


def _parse_row(row: dict[str, str]) -> SpeciesRecord:
    values: dict[str, object] = {column: value for column, value in row.items() if value}
    for column in LIST_COLUMNS:
        values[column] = row[column].split(LIST_SEPARATOR) if row[column] else []
    return SpeciesRecord.model_validate(values)
