def test_update_changes_only_the_given_fields(client, seeker):
    account = client.get("/me", headers=seeker.headers).json()

    client.patch("/me", json={"timeZone": "Asia/Kathmandu"}, headers=seeker.headers)

    assert client.get("/me", headers=seeker.headers).json() == {**account, "timeZone": "Asia/Kathmandu"}


def test_unknown_time_zone_gets_a_field_error(client, seeker):
    response = client.patch("/me", json={"timeZone": "Mars/Olympus"}, headers=seeker.headers)

    assert list(response.json()["fieldErrors"]) == ["timeZone"]
