from datetime import timedelta

import httpx2
import pytest
import time_machine
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from jobfinch.clock import get_now
from tests.auth.factories import create_seeker, request_code

CODE_VERIFIER = "v" * 43
START_PARAMETERS = {"redirectUri": "jobfinch://oauth", "codeChallenge": create_s256_code_challenge(CODE_VERIFIER)}


def get_redirect_parameters(client, path, parameters):
    response = client.get(path, params=parameters, follow_redirects=False)
    return dict(httpx2.URL(response.headers["Location"]).params)


def authorize_at_google(client, google, callback_parameters=None, **claims):
    """Return the query parameters with which the browser returns to the app."""
    google.claims = claims
    google.authorization_parameters = get_redirect_parameters(client, "/auth/google/start", START_PARAMETERS)
    parameters = {"code": "code", "state": google.authorization_parameters["state"], **(callback_parameters or {})}
    return get_redirect_parameters(client, "/auth/google/callback", parameters)


def exchange_code(client, code, **fields):
    return client.post("/auth/google", json={"code": code, "codeVerifier": CODE_VERIFIER, **fields})


def sign_in_with_google(client, google, **claims):
    return exchange_code(client, authorize_at_google(client, google, **claims)["code"])


def test_providers_report_google_as_unconfigured(client):
    assert client.get("/auth/providers").json() == {"google": False, "googleStartUrl": None}


def test_user_is_identified_by_sub_after_an_address_change(client, google):
    user_id = sign_in_with_google(client, google).json()["user"]["id"]

    assert sign_in_with_google(client, google, email="renamed@example.com").json()["user"]["id"] == user_id


@pytest.mark.parametrize("claims", [{"email": "maya@gmail.com"}, {"email": "maya@example.com", "hd": "example.com"}])
def test_authoritative_address_links_the_existing_account(client, google, claims):
    seeker = create_seeker(email=claims["email"])

    assert sign_in_with_google(client, google, **claims).json()["user"]["id"] == seeker.id


@pytest.mark.parametrize("claims", [{"email": "maya@example.com"}, {"email_verified": False}])
def test_other_address_needs_an_email_code(client, google, claims):
    assert sign_in_with_google(client, google, **claims).json()["code"] == "email_code_required"


def test_email_code_links_the_account_for_later_sign_ins(client, google, seeker, outbox):
    code = authorize_at_google(client, google, email=seeker.email)["code"]

    exchange_code(client, code, emailCode=request_code(client, outbox, seeker.email))

    assert sign_in_with_google(client, google, email=seeker.email).json()["user"]["id"] == seeker.id


def test_code_is_single_use(client, google):
    code = authorize_at_google(client, google)["code"]

    assert [exchange_code(client, code).status_code for _ in range(2)] == [200, 422]


def test_code_needs_its_verifier(client, google):
    code = authorize_at_google(client, google)["code"]

    assert exchange_code(client, code, codeVerifier="w" * 43).json()["code"] == "google_code_invalid"


def test_code_expires(client, google):
    code = authorize_at_google(client, google)["code"]

    with time_machine.travel(get_now() + timedelta(minutes=15)):
        assert exchange_code(client, code).json()["code"] == "google_code_invalid"


@pytest.mark.parametrize("claims", [{"nonce": "other"}, {"aud": "other"}, {"iss": "https://other.example"}, {"exp": 1}])
def test_invalid_id_token_fails(client, google, claims):
    assert authorize_at_google(client, google, **claims) == {"error": "failed"}


def test_mismatched_state_fails(client, google):
    assert authorize_at_google(client, google, {"state": "other"}) == {"error": "failed"}


def test_denied_consent_is_reported_as_cancelled(client, google):
    assert authorize_at_google(client, google, {"error": "access_denied"}) == {"error": "cancelled"}


def test_unlisted_redirect_uri_is_refused(client, google):
    response = client.get("/auth/google/start", params={**START_PARAMETERS, "redirectUri": "other://oauth"})

    assert response.json()["code"] == "redirect_uri_not_allowed"


def test_callback_without_a_started_sign_in_shows_an_explanation(client, google):
    assert "This sign-in has expired" in client.get("/auth/google/callback").text
