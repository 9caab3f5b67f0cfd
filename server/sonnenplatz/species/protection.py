"""What the law asks of the seller and the keeper of a species. This is guidance, not assurance."""

import re
from datetime import date
from enum import StrEnum

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.schemas import ApiModel
from sonnenplatz.species.models import EuAnnex, Species, SpeciesGroup, TradeProhibitionBasis
from sonnenplatz.text_search import normalize_text

# The duty to register in § 7 (2) BArtSchV covers only vertebrates.
INVERTEBRATE_GROUPS = {SpeciesGroup.SPIDER, SpeciesGroup.OTHER_INVERTEBRATE}


class ProtectionLevel(StrEnum):
    """The strictest rule that applies. Members are declared in ascending strictness."""

    UNPROTECTED = "unprotected"
    UNCHECKED = "unchecked"
    PROOF_REQUIRED = "proof_required"
    CERTIFICATE_REQUIRED = "certificate_required"
    TRADE_PROHIBITED = "trade_prohibited"


class Protection(ApiModel):
    level: ProtectionLevel
    eu_annex: EuAnnex | None
    is_nationally_protected: bool
    is_certificate_required: bool
    is_proof_required: bool
    is_registration_required: bool
    is_trade_prohibited: bool
    trade_prohibition_basis: TradeProhibitionBasis | None
    is_dangerous: bool
    is_checked: bool
    legal_status_checked_on: date | None


def derive_protection(species: Species) -> Protection:
    is_certificate_required = species.eu_annex == EuAnnex.A
    is_proof_required = (
        species.eu_annex in {EuAnnex.A, EuAnnex.B} or species.is_nationally_protected
    )
    is_registration_exempt = species.is_reporting_exempt or species.group in INVERTEBRATE_GROUPS
    is_checked = species.legal_status_checked_on is not None

    if species.is_trade_prohibited:
        level = ProtectionLevel.TRADE_PROHIBITED
    elif is_certificate_required:
        level = ProtectionLevel.CERTIFICATE_REQUIRED
    elif is_proof_required:
        level = ProtectionLevel.PROOF_REQUIRED
    elif is_checked:
        level = ProtectionLevel.UNPROTECTED
    else:
        level = ProtectionLevel.UNCHECKED

    return Protection(
        level=level,
        eu_annex=species.eu_annex,
        is_nationally_protected=species.is_nationally_protected,
        is_certificate_required=is_certificate_required,
        is_proof_required=is_proof_required,
        is_registration_required=is_proof_required and not is_registration_exempt,
        is_trade_prohibited=species.is_trade_prohibited,
        trade_prohibition_basis=species.trade_prohibition_basis,
        is_dangerous=species.is_dangerous,
        is_checked=is_checked,
        legal_status_checked_on=species.legal_status_checked_on,
    )


async def resolve_protection(
    session: AsyncSession, *, species: Species, subspecies: str | None
) -> Protection:
    """Return the protection of `species`, or of the typed `subspecies` if that is stricter."""
    legal_species = await resolve_legal_species(session, species=species, subspecies=subspecies)
    return derive_protection(legal_species)


async def resolve_legal_species(
    session: AsyncSession, *, species: Species, subspecies: str | None
) -> Species:
    """Return the row whose legal status applies to `species` with the typed `subspecies`.

    When `subspecies` names several rows, as it does for a hybrid, the strictest one applies.
    The result never has a lower `ProtectionLevel` than `species`.
    """
    if not subspecies:
        return species
    matches = [
        candidate
        for candidate in await list_related_species(session, species)
        if _is_named_in(candidate, subspecies)
        and _get_level_index(candidate) >= _get_level_index(species)
    ]
    return max(
        matches,
        key=lambda match: (_get_level_index(match), not match.is_reporting_exempt),
        default=species,
    )


async def list_related_species(session: AsyncSession, species: Species) -> list[Species]:
    """Return the rows that share a binomial with `species`, in a current name or a synonym."""
    binomials = _collect_binomials(species)
    has_same_genus = or_(
        *(Species.search_text.contains(genus, autoescape=True) for genus, *_ in binomials)
    )
    candidates = await session.scalars(
        select(Species).where(has_same_genus).order_by(Species.scientific_name)
    )
    return [candidate for candidate in candidates if _collect_binomials(candidate) & binomials]


def _collect_binomials(species: Species) -> set[tuple[str, ...]]:
    return {tuple(normalize_text(name).split()[:2]) for name in species.scientific_names} - {()}


def _is_named_in(candidate: Species, subspecies: str) -> bool:
    """Tell whether `subspecies` holds a common name or a subspecies epithet of `candidate`."""
    typed_words = _delimit_words(subspecies)
    # The English name "Boa constrictor" is also the start of each of its subspecies' names.
    common_names = set(candidate.common_names) - {candidate.scientific_name}
    if any(_delimit_words(name) in typed_words for name in common_names):
        return True
    for name in candidate.scientific_names:
        match _delimit_words(name).split():
            case [genus, species_epithet, subspecies_epithet]:
                remaining_words = _remove_binomial(typed_words, genus, species_epithet)
                if subspecies_epithet in remaining_words.split():
                    return True
    return False


def _remove_binomial(words: str, genus: str, species_epithet: str) -> str:
    """Remove `species_epithet` where it names the species and not its nominate subspecies.

    That is after the genus ("B. constrictor") or before another epithet ("constrictor amarali").
    """
    return re.sub(
        rf" ({genus}|{genus[0]}) {species_epithet} |^ {species_epithet} (?=\w\w)", " ", words
    )


def _delimit_words(text: str) -> str:
    """Return the normalized words of `text` between spaces: "B.c. Amarali" is " b c amarali "."""
    return re.sub(r"\W+", " ", f" {normalize_text(text)} ")


def _get_level_index(species: Species) -> int:
    return list(ProtectionLevel).index(derive_protection(species).level)
