from datetime import timedelta

import jwt
import pytest
import time_machine

from jobfinch.clock import get_now
from tests.auth.factories import sign_in


def test_sign_out_revokes_the_token(client, seeker):
    client.post("/auth/signout", headers=seeker.headers)

    assert client.get("/me", headers=seeker.headers).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(client, seeker, outbox):
    second_token = sign_in(client, outbox, seeker.email).json()["token"]

    client.post("/auth/signout", headers={"Authorization": f"Bearer {second_token}"})

    assert client.get("/me", headers=seeker.headers).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (91, 401)])
def test_token_lasts_ninety_days(client, seeker, age_days, expected_status):
    with time_machine.travel(get_now() + timedelta(days=age_days)):
        assert client.get("/me", headers=seeker.headers).status_code == expected_status


def test_token_with_another_signature_is_refused(client, seeker):
    claims = jwt.decode(seeker.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("a-different-key-of-more-than-32-bytes", "HS256"))

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401
