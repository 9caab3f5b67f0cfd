from uuid import uuid4

from tests.factories.media import create_media


async def post_draft(client, **fields):
    return await client.post("/listings", json={"clientId": str(uuid4())} | fields)


async def post_action(client, listing, action):
    return await client.post(f"/listings/{listing.id}/{action}")


async def patch_listing(client, listing, **fields):
    return await client.patch(f"/listings/{listing.id}", json=fields)


async def fetch_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


async def fetch_detail(client, listing, **params):
    return await fetch_json(client, f"/listings/{listing.id}", **params)


async def fetch_summary(client):
    return await fetch_json(client, "/account/listings/summary")


async def fetch_all_ids(client, path="/listings", **params):
    """Follow `nextCursor` to the last page and return the ids in order."""
    ids = []
    while True:
        page = await fetch_json(client, path, **params)
        ids += [item["id"] for item in page["items"]]
        if page["nextCursor"] is None:
            return ids
        params["cursor"] = page["nextCursor"]


def get_ids(*listings):
    return [str(listing.id) for listing in listings]


def get_error(response):
    return response.status_code, response.json().get("code")


async def update_row(session, row, **values):
    for column, value in values.items():
        setattr(row, column, value)
    await session.flush()


async def create_photo_ids(session, *, owner, count):
    return [str((await create_media(session, owner=owner)).id) for _ in range(count)]
