from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import kombu.exceptions
import pytest
import time_machine
from fastapi.testclient import TestClient

from jobfinch.clock import get_now
from jobfinch.main import app
from tests.auth.factories import create_seeker, read_code, request_code, sign_in

EMAIL = "maya@example.com"


def verify_code(client, code):
    return client.post("/auth/verify", json={"email": EMAIL, "code": code})


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def exhaust_codes(client, outbox, code_count):
    for _ in range(code_count):
        wrong_code = get_wrong_code(request_code(client, outbox, EMAIL))
        for _ in range(5):
            verify_code(client, wrong_code)


def test_first_sign_in_creates_the_account(client, outbox):
    token = sign_in(client, outbox, EMAIL).json()["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["email"] == EMAIL


def test_address_is_trimmed_and_lowercased(client, outbox):
    seeker = create_seeker(email=EMAIL)

    assert sign_in(client, outbox, " Maya@Example.COM ").json()["user"]["id"] == seeker.id


def test_accented_address_is_a_different_account(client, outbox):
    seeker = create_seeker(email="jose@example.com")

    assert sign_in(client, outbox, "josé@example.com").json()["user"]["id"] != seeker.id


@pytest.mark.parametrize("path", ["/auth/register", "/auth/code"])
def test_response_does_not_reveal_a_known_address(client, seeker, path):
    responses = [client.post(path, json={"email": email}) for email in (seeker.email, EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(202, b""), (202, b"")]


def test_malformed_address_gets_a_field_error(client):
    response = client.post("/auth/register", json={"email": "maya@"})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["email"]


def test_wrong_code_is_refused(client, outbox):
    code = request_code(client, outbox, EMAIL)

    assert verify_code(client, get_wrong_code(code)).json()["code"] == "code_incorrect"


def test_code_is_accepted_once_among_concurrent_requests(client, outbox):
    code = request_code(client, outbox, EMAIL)

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: verify_code(client, code), range(6)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422, 422, 422]


def test_code_expires_after_ten_minutes(client, outbox):
    code = request_code(client, outbox, EMAIL)

    with time_machine.travel(get_now() + timedelta(minutes=10)):
        assert verify_code(client, code).json()["code"] == "code_expired"


def test_code_expires_after_five_failures(client, outbox):
    exhaust_codes(client, outbox, 1)

    assert verify_code(client, read_code(outbox[-1])).json()["code"] == "code_expired"


def test_new_code_does_not_reset_the_hourly_failure_limit(client, outbox):
    exhaust_codes(client, outbox, 3)

    assert sign_in(client, outbox, EMAIL).status_code == 429


def test_hourly_failure_limit_does_not_block_another_client_address(client, outbox):
    exhaust_codes(client, outbox, 3)

    assert sign_in(TestClient(app, client=("127.0.0.2", 1)), outbox, EMAIL).status_code == 200


def test_daily_failure_limit_spans_client_addresses(client, outbox):
    with time_machine.travel(get_now()) as clock:
        for host_number in range(10):
            exhaust_codes(TestClient(app, client=(f"127.0.1.{host_number}", 1)), outbox, 2)
            clock.shift(timedelta(hours=1))

        assert sign_in(client, outbox, EMAIL).status_code == 429


def test_eleventh_code_in_an_hour_is_refused_with_retry_after(client, outbox):
    for _ in range(10):
        request_code(client, outbox, EMAIL)

    response = client.post("/auth/code", json={"email": EMAIL})

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_broker_outage_fails_the_request(client, monkeypatch):
    def raise_broker_error(_email):
        raise kombu.exceptions.OperationalError

    monkeypatch.setattr("jobfinch.auth.codes.enqueue_email", raise_broker_error)

    assert client.post("/auth/register", json={"email": EMAIL}).status_code == 503


def test_address_that_a_mail_header_would_decode_to_another_is_refused(client):
    assert client.post("/auth/register", json={"email": "=?utf-8?q?maya?=@example.com"}).status_code == 422
