async def test_health_answers_without_a_sign_in(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}
