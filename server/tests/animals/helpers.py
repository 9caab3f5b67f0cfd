from uuid import uuid4


async def post_animal(client, **fields):
    defaults = {"clientId": str(uuid4()), "name": "Nala", "customSpeciesName": "Zwergnatter"}
    return await client.post("/animals", json=defaults | fields)


async def patch_animal(client, animal, **fields):
    return await client.patch(f"/animals/{animal.id}", json=fields)
