from uuid import uuid4

from sqlalchemy import select

from sonnenplatz.animals.models import Animal, AnimalOrigin

CLUTCH_CONTENT = {"laidDate": "2026-06-01", "eggs": 6, "fertile": 5}


async def post_mating(client, female, **overrides):
    body = {"clientId": str(uuid4()), "femaleId": str(female.id), "date": "2026-02-14"}
    return await client.post("/matings", json=body | overrides)


async def post_clutch(client, mating, **overrides):
    body = {"clientId": str(uuid4()), "matingId": str(mating.id), **CLUTCH_CONTENT}
    return await client.post("/clutches", json=body | overrides)


async def put_clutch(client, clutch, **overrides):
    return await client.put(f"/clutches/{clutch.id}", json=CLUTCH_CONTENT | overrides)


async def put_hatch(client, clutch, **overrides):
    body = {"hatchedCount": 4, "hatchDate": "2026-07-28"}
    return await client.put(f"/clutches/{clutch.id}/hatch", json=body | overrides)


async def post_hatchlings(client, clutch, **overrides):
    body = {"hatchDate": "2026-07-28"}
    return await client.post(f"/clutches/{clutch.id}/hatchlings", json=body | overrides)


async def list_offspring(session):
    statement = select(Animal).where(Animal.origin == AnimalOrigin.OWN_BREEDING)
    return (await session.scalars(statement.order_by(Animal.name))).all()
