async def test_api_response_forbids_http_caching(client):
    response = await client.get("/me")

    assert response.headers["Cache-Control"] == "no-store"
