from itertools import compress
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, exists, select, text

from jobfinch.database import engine
from jobfinch.models import Base

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def upgrade_database(database_engine, revision="head"):
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"engine": database_engine}), revision)


def create_migrated_database(url, revision="head"):
    """Replace the database of `url` with one that has the empty tables of `revision`, and return its engine."""
    with create_engine(url.set(database=""), poolclass=NullPool).connect() as connection:
        connection.execute(text(f"DROP DATABASE IF EXISTS `{url.database}`"))
        connection.execute(text(f"CREATE DATABASE `{url.database}`"))
    database_engine = create_engine(url, poolclass=NullPool)
    upgrade_database(database_engine, revision)
    return database_engine


def delete_all_rows():
    tables = Base.metadata.tables.values()
    with engine.begin() as connection:
        # A test fills few tables, and this one query costs less than a DELETE for each of the others.
        row_flags = connection.execute(select(*(exists().select_from(table) for table in tables))).one()
        connection.execute(text("SET foreign_key_checks = 0"))
        for table in compress(tables, row_flags):
            connection.execute(table.delete())
        connection.execute(text("SET foreign_key_checks = 1"))
