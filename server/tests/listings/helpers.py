from uuid import uuid4

from tests.support.responses import fetch_json


async def post_draft(client, **fields):
    return await client.post("/listings", json={"clientId": str(uuid4())} | fields)


async def post_action(client, listing, action):
    return await client.post(f"/listings/{listing.id}/{action}")


async def patch_listing(client, listing, **fields):
    return await client.patch(f"/listings/{listing.id}", json=fields)


async def fetch_detail(client, listing, **params):
    return await fetch_json(client, f"/listings/{listing.id}", **params)


async def fetch_summary(client):
    return await fetch_json(client, "/account/listings/summary")


async def post_copy(client, listing, client_id=None):
    body = {"clientId": str(client_id or uuid4())}
    return await client.post(f"/listings/{listing.id}/copy", json=body)
