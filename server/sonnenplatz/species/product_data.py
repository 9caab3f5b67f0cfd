from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.csv_files import read_csv_rows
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
    return [_parse_row(row) for row in read_csv_rows(SPECIES_FILE)]


def _parse_row(row: dict[str, str]) -> SpeciesRecord:
    list_values = {
        column: row[column].split(LIST_SEPARATOR) if column in row else []
        for column in LIST_COLUMNS
    }
    return SpeciesRecord.model_validate(row | list_values)
