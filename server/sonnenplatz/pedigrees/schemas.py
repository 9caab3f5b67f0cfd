from sonnenplatz.animals.schemas import PedigreeAnimal
from sonnenplatz.schemas import ApiModel


class PublicPedigree(ApiModel):
    keeper_name: str
    animal: PedigreeAnimal


class PedigreeShare(ApiModel):
    """Both fields are null while the pedigree is not shared."""

    token: str | None
    url: str | None
