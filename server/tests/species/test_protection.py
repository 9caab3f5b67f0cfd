import pytest
from sqlalchemy import select

from sonnenplatz.species.models import EuAnnex, Species, TradeProhibitionBasis
from sonnenplatz.species.protection import ProtectionLevel, derive_protection, resolve_legal_species
from tests.factories.species import create_species, get_species_by_name

INVASIVE_NAMES = [
    "Trachemys scripta",
    "Lampropeltis getula",
    "Lampropeltis californiae",
    "Lampropeltis nigrita",
    "Lampropeltis nigra",
    "Lampropeltis splendida",
    "Lampropeltis holbrooki",
    "Lampropeltis floridana",
    "Lampropeltis getula meansi",
    "Lithobates catesbeianus",
    "Xenopus laevis",
]

REPORTING_EXEMPT_NAMES = [
    "Python regius",
    "Iguana iguana",
    "Boa constrictor constrictor",
    "Boa imperator",
    "Phelsuma madagascariensis",
    "Phelsuma laticauda",
    "Ambystoma mexicanum",
    "Bombina orientalis",
    "Dendrobates auratus",
    "Dendrobates azureus",
]


async def get_protection(session, scientific_name):
    return derive_protection(await get_species_by_name(session, scientific_name))


async def resolve_name(session, scientific_name, subspecies):
    species = await get_species_by_name(session, scientific_name)
    legal_species = await resolve_legal_species(session, species=species, subspecies=subspecies)
    return legal_species.scientific_name


@pytest.mark.parametrize("name", INVASIVE_NAMES)
async def test_eu_law_prohibits_trade_in_invasive_species(session, name):
    protection = await get_protection(session, name)

    assert protection.is_trade_prohibited
    assert protection.trade_prohibition_basis == TradeProhibitionBasis.EU_1143_2014


@pytest.mark.parametrize("name", ["Chelydra serpentina", "Macrochelys temminckii"])
async def test_german_law_prohibits_trade_in_snapping_turtles(session, name):
    protection = await get_protection(session, name)

    assert protection.level == ProtectionLevel.TRADE_PROHIBITED
    assert protection.trade_prohibition_basis == TradeProhibitionBasis.BARTSCHV_SECTION_3


@pytest.mark.parametrize("name", ["Testudo hermanni", "Boa constrictor occidentalis"])
async def test_annex_a_requires_a_certificate(session, name):
    protection = await get_protection(session, name)

    assert protection.eu_annex == EuAnnex.A
    assert protection.is_certificate_required


@pytest.mark.parametrize("name", ["Chamaeleo calyptratus", "Boa constrictor", "Python bivittatus"])
async def test_annex_b_requires_proof_and_registration(session, name):
    protection = await get_protection(session, name)

    assert protection.level == ProtectionLevel.PROOF_REQUIRED
    assert protection.is_registration_required


@pytest.mark.parametrize("name", ["Timon lepidus", "Emys orbicularis", "Salamandra salamandra"])
async def test_national_protection_requires_proof_and_registration(session, name):
    protection = await get_protection(session, name)

    assert protection.level == ProtectionLevel.PROOF_REQUIRED
    assert protection.is_registration_required


@pytest.mark.parametrize("name", REPORTING_EXEMPT_NAMES)
async def test_exempt_species_requires_proof_but_no_registration(session, name):
    protection = await get_protection(session, name)

    assert protection.is_proof_required
    assert not protection.is_registration_required


async def test_no_other_species_is_marked_exempt(session):
    names = await session.scalars(
        select(Species.scientific_name).where(Species.is_reporting_exempt)
    )

    assert set(names) == set(REPORTING_EXEMPT_NAMES)


async def test_protected_invertebrate_requires_proof_but_no_registration(session):
    protection = await get_protection(session, "Brachypelma smithi")

    assert protection.is_proof_required
    assert not protection.is_registration_required


@pytest.mark.parametrize("name", ["Mauremys reevesii", "Correlophus ciliatus"])
async def test_annexes_c_and_d_require_no_proof(session, name):
    assert not (await get_protection(session, name)).is_proof_required


@pytest.mark.parametrize("name", ["Naja kaouthia", "Malayopython reticulatus"])
async def test_dangerous_species_is_flagged(session, name):
    assert (await get_protection(session, name)).is_dangerous


@pytest.mark.parametrize("name", ["Pantherophis guttatus", "Lampropeltis triangulum"])
async def test_checked_species_without_a_legal_entry_is_unprotected(session, name):
    assert (await get_protection(session, name)).level == ProtectionLevel.UNPROTECTED


async def test_unchecked_species_is_not_shown_as_unprotected(session):
    species = await create_species(session, legal_status_checked_on=None)

    assert derive_protection(species).level == ProtectionLevel.UNCHECKED


async def test_unchecked_species_keeps_its_known_requirements(session):
    species = await create_species(session, legal_status_checked_on=None, eu_annex=EuAnnex.A)

    protection = derive_protection(species)

    assert protection.level == ProtectionLevel.CERTIFICATE_REQUIRED
    assert not protection.is_checked


@pytest.mark.parametrize(
    "subspecies",
    [
        "occidentalis",
        " OCCIDENTALIS ",
        "B. c. occidentalis",
        "B.c.occidentalis",
        "Boa constrictor occidentalis",
        "ssp. occidentalis (Córdoba)",
        "Argentinische Boa",
        "bco",
    ],
)
async def test_typed_subspecies_resolves_to_its_own_row(session, subspecies):
    name = await resolve_name(session, "Boa constrictor", subspecies)

    assert name == "Boa constrictor occidentalis"


@pytest.mark.parametrize(
    "subspecies", ["constrictor", "B. c. constrictor", "Boa constrictor constrictor"]
)
async def test_nominate_subspecies_resolves_to_its_own_row(session, subspecies):
    name = await resolve_name(session, "Boa constrictor", subspecies)

    assert name == "Boa constrictor constrictor"


@pytest.mark.parametrize(
    "subspecies", [None, "", "%", "amarali", "Boa constrictor", "B. constrictor amarali"]
)
async def test_subspecies_without_its_own_row_resolves_to_the_species(session, subspecies):
    assert await resolve_name(session, "Boa constrictor", subspecies) == "Boa constrictor"


@pytest.mark.parametrize(
    ("name", "subspecies", "expected_name"),
    [
        ("Boa constrictor", "imperator", "Boa imperator"),
        ("Boa imperator", "Boa constrictor imperator", "Boa imperator"),
        ("Boa imperator", "occidentalis", "Boa constrictor occidentalis"),
        ("Dendrobates tinctorius", "Azureus", "Dendrobates azureus"),
        ("Heloderma horridum", "charlesbogerti", "Heloderma charlesbogerti"),
        ("Python bivittatus", "P. m. molurus", "Python molurus"),
        ("Python bivittatus", "Python molurus bivittatus", "Python bivittatus"),
        ("Python bivittatus", "molurus bivittatus", "Python bivittatus"),
    ],
)
async def test_former_subspecies_resolves_through_its_synonym(
    session, name, subspecies, expected_name
):
    assert await resolve_name(session, name, subspecies) == expected_name


async def test_hybrid_resolves_to_the_strictest_row(session):
    name = await resolve_name(session, "Boa constrictor", "imperator x occidentalis")

    assert name == "Boa constrictor occidentalis"


async def test_typed_subspecies_cannot_remove_a_certificate_requirement(session):
    name = await resolve_name(session, "Boa constrictor occidentalis", "imperator")

    assert name == "Boa constrictor occidentalis"


async def test_subspecies_of_an_unrelated_species_is_ignored(session):
    assert await resolve_name(session, "Python regius", "molurus") == "Python regius"
