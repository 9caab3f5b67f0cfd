from uuid import uuid4

import pytest

from tests.factories.species import create_species, get_species_by_name


@pytest.fixture
def search_names(client, auth_headers):
    async def search_species(**params):
        response = await client.get("/species", params=params, headers=auth_headers)
        return [item["scientificName"] for item in response.json()["items"]]

    return search_species


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("kp", "Python regius"),
        ("Königspython", "Python regius"),
        ("koenigspy", "Python regius"),
        ("ball python", "Python regius"),
        ("regius", "Python regius"),
        ("P. regius", "Python regius"),
        ("python", "Python regius"),
        ("bartagame", "Pogona vitticeps"),
        ("landschildkrote", "Testudo hermanni"),
        ("Rhacodactylus ciliatus", "Correlophus ciliatus"),
        ("Gelbwangen", "Trachemys scripta"),
    ],
)
async def test_best_match_comes_first(search_names, query, expected_name):
    assert (await search_names(query=query))[0] == expected_name


async def test_exact_name_precedes_a_more_commonly_kept_species(search_names):
    names = await search_names(query="boa constrictor")

    assert names[:2] == ["Boa constrictor", "Boa imperator"]


async def test_commonly_kept_species_come_first_without_a_query(search_names):
    names = await search_names(limit=3)

    assert names == ["Python regius", "Eublepharis macularius", "Pogona vitticeps"]


async def test_group_narrows_the_search(search_names):
    assert await search_names(query="regius", group="spider") == ["Phidippus regius"]


async def test_query_without_a_match_returns_no_species(search_names):
    assert await search_names(query="Wolpertinger") == []


async def test_renamed_species_is_found_by_its_new_name(session, search_names):
    species = await create_species(session)
    species.german_name = "Wolpertinger"
    await session.flush()

    assert await search_names(query="wolpertinger") == [species.scientific_name]


@pytest.mark.parametrize("query", ["boa constrictor", "Pfeilgiftfrosch"])
async def test_pages_continue_in_ranked_order(client, auth_headers, search_names, query):
    names = []
    params = {"query": query, "limit": 1, "cursor": ""}
    while params["cursor"] is not None:
        page = (await client.get("/species", params=params, headers=auth_headers)).json()
        names += [item["scientificName"] for item in page["items"]]
        params["cursor"] = page["nextCursor"]

    assert len(names) > 1
    assert names == await search_names(query=query)


async def test_overlong_query_is_refused(client, auth_headers):
    response = await client.get("/species", params={"query": "a" * 101}, headers=auth_headers)

    assert response.json()["fields"] == {"query": "too_long"}


async def test_detail_includes_the_incubation_range(client, session, auth_headers):
    species = await get_species_by_name(session, "Python regius")

    detail = (await client.get(f"/species/{species.id}", headers=auth_headers)).json()

    assert (detail["incubMinDays"], detail["incubMaxDays"]) == (55, 65)


async def test_detail_includes_the_protection(client, session, auth_headers):
    species = await get_species_by_name(session, "Testudo hermanni")

    detail = (await client.get(f"/species/{species.id}", headers=auth_headers)).json()

    assert detail["protection"]["level"] == "certificate_required"


async def test_unknown_species_is_not_found(client, auth_headers):
    response = await client.get(f"/species/{uuid4()}", headers=auth_headers)

    assert response.status_code == 404
