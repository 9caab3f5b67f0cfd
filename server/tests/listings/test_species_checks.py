import pytest

from tests.factories.listings import create_listing
from tests.factories.species import create_species, get_species_by_name
from tests.listings.helpers import fetch_detail, patch_listing, post_action
from tests.support.responses import get_error


@pytest.mark.parametrize(
    "scientific_name",
    [
        "Trachemys scripta",
        "Lampropeltis getula",
        "Lampropeltis californiae",
        "Lithobates catesbeianus",
        "Xenopus laevis",
        "Chelydra serpentina",
        "Macrochelys temminckii",
    ],
)
async def test_prohibited_species_cannot_be_published(client, session, user, scientific_name):
    draft = await create_listing(
        session, seller=user, status="draft", scientific_name=scientific_name
    )

    response = await post_action(client, draft, "publish")

    assert get_error(response) == (422, "species_trade_prohibited")


@pytest.mark.parametrize(
    ("scientific_name", "subspecies"),
    [("Testudo hermanni", None), ("Boa constrictor", "occidentalis")],
)
async def test_annex_a_needs_a_certificate_number(
    client, session, user, scientific_name, subspecies
):
    draft = await create_listing(
        session, seller=user, status="draft", scientific_name=scientific_name, subspecies=subspecies
    )

    response = await post_action(client, draft, "publish")

    assert response.json()["fields"] == {"certificateNumber": "certificate_number_required"}


async def test_annex_a_is_published_with_a_certificate_number(client, session, user):
    draft = await create_listing(
        session,
        seller=user,
        status="draft",
        scientific_name="Testudo hermanni",
        certificate_number="DE-K-1",
    )

    assert (await post_action(client, draft, "publish")).json()["status"] == "active"


async def test_active_listing_cannot_change_to_a_prohibited_species(client, session, user):
    listing = await create_listing(session, seller=user)
    prohibited_species = await get_species_by_name(session, "Trachemys scripta")

    response = await patch_listing(client, listing, speciesId=str(prohibited_species.id))

    assert get_error(response) == (422, "species_trade_prohibited")
    assert (await fetch_detail(client, listing))["species"]["scientificName"] == "Python regius"


async def test_active_listing_cannot_lose_its_certificate_number(client, session, user):
    listing = await create_listing(
        session, seller=user, scientific_name="Testudo hermanni", certificate_number="DE-K-1"
    )

    response = await patch_listing(client, listing, certificateNumber="  ")

    assert get_error(response) == (422, "certificate_number_required")


async def test_resuming_passes_the_species_checks(client, session, user):
    listing = await create_listing(
        session, seller=user, status="paused", scientific_name="Trachemys scripta"
    )

    response = await post_action(client, listing, "resume")

    assert get_error(response) == (422, "species_trade_prohibited")


@pytest.mark.parametrize(
    ("scientific_name", "expected"),
    [
        ("Testudo hermanni", {"isCertificateRequired": True}),
        ("Furcifer pardalis", {"isProofRequired": True, "isRegistrationRequired": True}),
        ("Timon lepidus", {"isProofRequired": True, "isRegistrationRequired": True}),
        ("Python regius", {"isProofRequired": True, "isRegistrationRequired": False}),
        ("Malayopython reticulatus", {"isDangerous": True}),
        ("Pogona vitticeps", {"level": "unprotected"}),
    ],
)
async def test_detail_states_the_protection(client, session, other_user, scientific_name, expected):
    listing = await create_listing(session, seller=other_user, scientific_name=scientific_name)

    protection = (await fetch_detail(client, listing))["protection"]

    assert {field: protection[field] for field in expected} == expected


async def test_detail_states_the_protection_of_a_typed_subspecies(client, session, other_user):
    listing = await create_listing(
        session, seller=other_user, scientific_name="Boa constrictor", subspecies="occidentalis"
    )

    assert (await fetch_detail(client, listing))["protection"]["euAnnex"] == "A"


async def test_unchecked_species_is_not_shown_as_unprotected(client, session, other_user):
    species = await create_species(session, legal_status_checked_on=None)
    listing = await create_listing(session, seller=other_user, species_id=species.id)

    assert (await fetch_detail(client, listing))["protection"]["level"] == "unchecked"
