from tests.environment import DATABASE_URL  # isort: split

import smtplib
from pathlib import Path
from unittest.mock import create_autospec

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, text

from jobfinch.database import engine
from jobfinch.main import app
from jobfinch.models import Base
from jobfinch.task_queue import celery_app
from tests.auth.factories import create_seeker
from tests.companies.factories import create_employer


@pytest.fixture(scope="session", autouse=True)
def migrated_database():
    with create_engine(DATABASE_URL.set(database="")).connect() as connection:
        connection.execute(text(f"DROP DATABASE IF EXISTS `{DATABASE_URL.database}`"))
        connection.execute(text(f"CREATE DATABASE `{DATABASE_URL.database}`"))
    command.upgrade(Config(Path(__file__).parents[1] / "alembic.ini"), "head")


@pytest.fixture(autouse=True)
def empty_tables(migrated_database):
    with engine.begin() as connection:
        connection.execute(text("SET foreign_key_checks = 0"))
        for table in Base.metadata.tables.values():
            connection.execute(table.delete())
        connection.execute(text("SET foreign_key_checks = 1"))


@pytest.fixture(autouse=True)
def eager_tasks():
    """Tasks run inside the call that enqueues them. The browser tests use a real worker."""
    celery_app.conf.update(task_always_eager=True, task_eager_propagates=True)


@pytest.fixture(autouse=True)
def smtp_connection(monkeypatch):
    connection = create_autospec(smtplib.SMTP, instance=True)
    connection.__enter__.return_value = connection
    connection.__exit__.return_value = False
    monkeypatch.setattr("jobfinch.mail.service.connect_smtp", lambda: connection)
    return connection


@pytest.fixture
def outbox(smtp_connection):
    """The `EmailMessage` objects that were sent, oldest first."""
    messages = []
    smtp_connection.send_message.side_effect = messages.append
    return messages


@pytest.fixture(scope="session")
def client():
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def seeker():
    return create_seeker()


@pytest.fixture
def employer():
    return create_employer()
