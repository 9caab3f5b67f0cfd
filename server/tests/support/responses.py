async def fetch_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


async def fetch_all_ids(client, path="/listings", **params):
    """Follow `nextCursor` to the last page and return the ids in order."""
    ids = []
    while True:
        page = await fetch_json(client, path, **params)
        ids += [item["id"] for item in page["items"]]
        if page["nextCursor"] is None:
            return ids
        params["cursor"] = page["nextCursor"]


def get_ids(*rows):
    return [str(row.id) for row in rows]


def get_error(response):
    return response.status_code, response.json().get("code")
