from uuid import uuid4


async def post_record(client, animal, collection, **fields):
    body = {"clientId": str(uuid4()), "date": "2026-07-01"} | fields
    return await client.post(f"/animals/{animal.id}/{collection}", json=body)


async def fetch_records(client, animal, kind, **params):
    response = await client.get(f"/animals/{animal.id}/records", params={"kind": kind} | params)
    return response.json()


async def fetch_changes(client, after_revision=0):
    return (await client.get("/animals", params={"afterRevision": after_revision})).json()
