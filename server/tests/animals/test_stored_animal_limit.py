from uuid import uuid4

from sonnenplatz.animals import service
from tests.factories.animals import create_animal


async def test_archived_animals_count_towards_the_limit(
    client, session, user, auth_headers, monkeypatch
):
    monkeypatch.setattr(service, "MAX_STORED_ANIMAL_COUNT", 1)
    await create_animal(session, owner=user, archived=True)
    body = {"clientId": str(uuid4()), "name": "Nala", "customSpeciesName": "Zwergpython"}

    response = await client.post("/animals", json=body, headers=auth_headers)

    assert response.json()["code"] == "stored_animal_limit_reached"
