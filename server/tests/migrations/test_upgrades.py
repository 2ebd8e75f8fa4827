import pytest
import time_machine
from sqlalchemy import MetaData, delete, select, text, update
from sqlalchemy.orm import Session

from jobfinch.index.models import IndexEntry
from jobfinch.jobs.indexing import index_job
from jobfinch.jobs.models import IndexedJob, Job
from jobfinch.trainings.indexing import index_training
from jobfinch.trainings.models import Training
from tests.database_setup import upgrade_database
from tests.index.factories import read_index
from tests.search.factories import search_titles

# Revision 0003 converts these to the new index.
INDEX_SOURCES = {"job_terms", "indexed_jobs.terms", "trainings.search_text", "companies.search_text"}


@pytest.fixture
def served_database(released_database, monkeypatch):
    """`released_database` as the server's own database, on the day when its rows were written."""
    monkeypatch.setattr("jobfinch.database.engine", released_database)
    with time_machine.travel("2027-01-10"):
        yield released_database


def read_rows(database_engine, tables):
    with database_engine.connect() as connection:
        return {
            table.name: connection.execute(
                select(*(column for column in table.c if str(column) not in INDEX_SOURCES)).order_by(*table.primary_key)
            ).all()
            for table in tables
        }


def read_index_data(session):
    stored_keys = select(IndexedJob.job_id, IndexedJob.index_keys).union(select(Training.id, Training.index_keys))
    return read_index(), set(session.execute(stored_keys))


def test_upgrade_keeps_every_stored_value(released_database):
    schema = MetaData()
    schema.reflect(released_database, only=lambda name, _schema: name not in {"alembic_version", *INDEX_SOURCES})
    expected_rows = read_rows(released_database, schema.tables.values())
    assert all(expected_rows.values())

    upgrade_database(released_database)

    assert read_rows(released_database, schema.tables.values()) == expected_rows


def test_upgraded_index_equals_the_one_that_posting_builds(served_database):
    upgrade_database(served_database)

    with Session(served_database) as session:
        upgraded_data = read_index_data(session)
        for statement in (delete(IndexEntry), delete(IndexedJob), update(Training).values(index_keys="")):
            session.execute(statement)
        for job in session.scalars(select(Job)).all():
            index_job(session, job)
        for training in session.scalars(select(Training)).all():
            index_training(session, training)
        session.commit()

        assert upgraded_data == read_index_data(session)


@pytest.mark.parametrize(("previous_revision", "revision"), [("0002", "0003"), ("0003", "0004")])
def test_upgrade_resumes_after_an_interruption(client, served_database, previous_revision, revision):
    upgrade_database(served_database, revision)
    # Alembic records a revision only after its last step.
    with served_database.begin() as connection:
        connection.execute(text("UPDATE alembic_version SET version_num = :value"), {"value": previous_revision})

    upgrade_database(served_database)

    assert search_titles(client, q="analyst") == ["Data Analyst"] * 3


def test_search_lists_only_the_open_jobs_right_after_the_upgrade(client, served_database):
    # In revision 0001, a suspension closed jobs and left their terms for a worker to remove.
    with served_database.begin() as connection:
        connection.execute(update(Job).filter_by(id=1).values(status="closed"))

    upgrade_database(served_database)

    assert search_titles(client, q="analyst") == ["Data Analyst"] * 2


@pytest.mark.parametrize(
    ("path", "query", "expected_name"), [("/companies", "north tech", "Northwave"), ("/catalog/skills", "exc", "Excel")]
)
def test_name_is_searchable_right_after_the_upgrade(client, served_database, path, query, expected_name):
    upgrade_database(served_database)

    assert [item["name"] for item in client.get(path, params={"q": query}).json()["items"]] == [expected_name]
