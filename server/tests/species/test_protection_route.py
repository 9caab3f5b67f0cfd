import pytest

from tests.factories.species import get_species_by_name


@pytest.mark.parametrize(("subspecies", "expected_annex"), [("", "B"), (" Occidentalis", "A")])
async def test_typed_subspecies_decides_the_protection(
    client, session, auth_headers, subspecies, expected_annex
):
    species = await get_species_by_name(session, "Boa constrictor")

    response = await client.get(
        f"/species/{species.id}/protection", params={"subspecies": subspecies}, headers=auth_headers
    )

    assert response.json()["euAnnex"] == expected_annex
