import pytest
import time_machine

from tests.auth.factories import create_seeker, read_code, sign_in


def get_new_headers(client, outbox, seeker):
    return {"Authorization": f"Bearer {sign_in(client, outbox, seeker.email).json()['token']}"}


@pytest.fixture
def pending_headers(client, outbox, seeker):
    client.delete("/me", headers=seeker.headers).raise_for_status()
    return get_new_headers(client, outbox, seeker)


def test_deletion_revokes_the_tokens_of_every_device(client, outbox, seeker):
    all_headers = [seeker.headers, get_new_headers(client, outbox, seeker)]

    client.delete("/me", headers=seeker.headers)

    assert [client.get("/me", headers=headers).status_code for headers in all_headers] == [401, 401]


@time_machine.travel("2027-03-01T20:00:00Z")
def test_confirmation_mail_names_the_purge_date_in_the_users_time_zone(client, outbox):
    client.delete("/me", headers=create_seeker(time_zone="Pacific/Auckland").headers)

    assert "On 30 March 2027" in outbox[0].get_body("plain").get_content()


def test_pending_account_cannot_use_other_operations(client, pending_headers):
    response = client.get("/cv", headers=pending_headers)

    assert (response.status_code, response.json()["code"]) == (403, "deletion_pending")


def test_restore_makes_the_account_usable(client, pending_headers):
    client.post("/me/restore", headers=pending_headers)

    assert client.get("/cv", headers=pending_headers).status_code == 200


def test_web_page_requests_deletion_with_the_mailed_code(client, outbox, seeker):
    client.post("/delete-account", data={"email": seeker.email})

    client.post("/delete-account", data={"email": seeker.email, "code": read_code(outbox[-1])})

    assert sign_in(client, outbox, seeker.email).json()["user"]["deletionRequestedAt"] is not None


def test_web_page_keeps_the_account_after_a_wrong_code(client, seeker):
    client.post("/delete-account", data={"email": seeker.email})

    response = client.post("/delete-account", data={"email": seeker.email, "code": "wrong"})

    assert "That code isn’t right" in response.text
    assert client.get("/me", headers=seeker.headers).json()["deletionRequestedAt"] is None


def test_web_page_escapes_the_typed_address(client):
    assert "&#34;&gt;&lt;b&gt;" in client.post("/delete-account", data={"email": '"><b>'}).text
