from sqlalchemy import MetaData, select

from tests.database_setup import upgrade_database


def read_rows(database_engine, tables):
    with database_engine.connect() as connection:
        return {table.name: connection.execute(select(table).order_by(*table.primary_key)).all() for table in tables}


def test_revision_0002_keeps_every_stored_value(released_database):
    schema = MetaData()
    schema.reflect(released_database, only=lambda name, _schema: name != "alembic_version")
    expected_rows = read_rows(released_database, schema.tables.values())
    assert all(expected_rows.values())

    upgrade_database(released_database, "0002")

    assert read_rows(released_database, schema.tables.values()) == expected_rows
