async def test_link_page_passes_the_payload_to_the_app(client):
    response = await client.get("/share/notification?type=chat&conversationId=1")

    assert 'href="sonnenplatz://share/notification?type=chat&amp;conversationId=1"' in response.text


async def test_link_page_does_not_render_its_query_as_markup(client):
    response = await client.get("/share/notification", params={"type": '"><b>'})

    assert "<b>" not in response.text
