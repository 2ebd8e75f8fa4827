import anyio
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from jobfinch.body_limit import MAX_BODY_BYTES
from jobfinch.settings import get_settings

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_path_uses_the_error_format(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_malformed_json_names_the_body(client):
    response = client.post("/auth/register", content="{", headers=JSON_HEADERS)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["body"])


def test_declared_oversized_body_is_refused(client):
    response = client.post("/auth/register", content=b" " * (MAX_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_chunked_oversized_body_is_refused(client):
    response = client.post("/auth/register", content=iter([b" " * MAX_BODY_BYTES, b" "]), headers=JSON_HEADERS)

    assert response.status_code == 413


def test_failed_commit_is_not_acknowledged(client, seeker, monkeypatch):
    def raise_connection_error(_session):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(Session, "commit", raise_connection_error)

    assert client.patch("/me", json={"timeZone": "Europe/London"}, headers=seeker.headers).status_code == 503


def test_request_that_gets_no_connection_in_time_is_refused(client, monkeypatch):
    monkeypatch.setattr("jobfinch.database.connection_semaphore", anyio.Semaphore(0))
    monkeypatch.setattr(get_settings(), "database_timeout_seconds", 0.01)

    assert client.get("/jobs").status_code == 503
