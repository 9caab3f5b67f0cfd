async def get_reply_page(client, thread, **params):
    return (await client.get(f"/posts/{thread.id}/replies", params=params)).json()


def get_page_ids(page):
    return [reply["id"] for reply in page["items"]]


def get_post_ids(posts):
    return [str(post.id) for post in posts]
