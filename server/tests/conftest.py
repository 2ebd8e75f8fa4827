from tests.environment import DATABASE_URL  # isort: split

import smtplib
from contextlib import nullcontext
from unittest.mock import create_autospec

import httpx2
import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from jobfinch.auth.google_client import get_google_client
from jobfinch.main import app
from jobfinch.settings import get_settings
from jobfinch.task_queue import celery_app
from tests.auth.factories import create_seeker
from tests.auth.google_provider import CLIENT_ID, ISSUER, GoogleProvider
from tests.catalog.factories import imported_entries
from tests.companies.factories import create_employer
from tests.database_setup import create_migrated_database, delete_all_rows

# The fault tests start their own services, under their own pytest.ini.
collect_ignore = ["faults"]


@pytest.fixture(scope="session", autouse=True)
def migrated_database():
    create_migrated_database(DATABASE_URL)


@pytest.fixture(autouse=True)
def empty_tables(migrated_database):
    delete_all_rows()
    imported_entries.clear()


@pytest.fixture(autouse=True)
def eager_tasks():
    """Tasks run inside the call that enqueues them. The browser tests use a real worker."""
    celery_app.conf.update(task_always_eager=True, task_eager_propagates=True)


@pytest.fixture(scope="session")
def smtp_mock():
    """Built once, because `create_autospec` takes longer than most tests."""
    return create_autospec(smtplib.SMTP, instance=True)


@pytest.fixture(autouse=True)
def smtp_connection(smtp_mock, monkeypatch):
    smtp_mock.reset_mock(return_value=True, side_effect=True)
    monkeypatch.setattr("jobfinch.mail.service.connect_smtp", lambda: nullcontext(smtp_mock))
    return smtp_mock


@pytest.fixture
def outbox(smtp_connection):
    """The `EmailMessage` objects that were sent, oldest first."""
    messages = []
    smtp_connection.send_message.side_effect = lambda message, **_options: messages.append(message)
    return messages


@pytest.fixture(scope="session")
def client():
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def google(client, monkeypatch):
    provider = GoogleProvider()
    monkeypatch.setattr(get_settings(), "google_client_id", CLIENT_ID)
    monkeypatch.setattr(get_settings(), "google_client_secret", SecretStr("test-secret"))
    monkeypatch.setattr(get_settings(), "google_discovery_url", f"{ISSUER}/discovery")
    get_google_client().client_kwargs["transport"] = httpx2.MockTransport(provider.handle_request)
    yield provider
    get_google_client.cache_clear()
    client.cookies.clear()


@pytest.fixture
def seeker():
    return create_seeker()


@pytest.fixture
def employer():
    return create_employer()
