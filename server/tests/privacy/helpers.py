from tests.factories.accounts import PASSWORD


async def delete_account(client, headers, *, password=PASSWORD):
    return await client.request("DELETE", "/account", headers=headers, json={"password": password})


async def list_stored_media_ids(resources):
    """Return the ids, as strings, of the media that have a file in the store."""
    entries = await resources.media_store.list("files/").collect_async()
    return {entry["path"].split("/")[-1].rpartition("-")[0] for entry in entries}


def find_referencing_columns(rows, user):
    """Return each "table.column" of `rows` whose value contains the id of `user`."""
    return find_columns_containing(rows, str(user.id)) - {"users.id"}


def find_columns_containing(rows, text):
    return {
        f"{table_name}.{column_name}"
        for table_name, row in rows
        for column_name, value in row.items()
        if text.lower() in str(value).lower()
    }
