def test_personal_response_is_not_cacheable(client, seeker):
    assert client.get("/cv", headers=seeker.headers).headers["Cache-Control"] == "no-store"
