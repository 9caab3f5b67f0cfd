from datetime import date
from uuid import UUID

from sonnenplatz.birth_dates import DatePrecision
from sonnenplatz.schemas import ApiModel
from sonnenplatz.sex import Sex
from sonnenplatz.species.schemas import SpeciesSummary


class PedigreeAnimal(ApiModel):
    """All that others may read of an animal. An external parent has only a name and a sex."""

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


class PublicPedigree(ApiModel):
    keeper_name: str
    animal: PedigreeAnimal


class PedigreeShare(ApiModel):
    """Both fields are null while the pedigree is not shared."""

    token: str | None
    url: str | None
