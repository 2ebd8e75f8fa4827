from itertools import compress
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import create_engine, exists, select, text

from jobfinch.database import engine
from jobfinch.models import Base


def create_migrated_database(url):
    """Replace the database of `url`, which must be the `DATABASE_URL` setting, with one that has empty tables."""
    with create_engine(url.set(database="")).connect() as connection:
        connection.execute(text(f"DROP DATABASE IF EXISTS `{url.database}`"))
        connection.execute(text(f"CREATE DATABASE `{url.database}`"))
    command.upgrade(Config(Path(__file__).parents[1] / "alembic.ini"), "head")


def delete_all_rows():
    tables = Base.metadata.tables.values()
    with engine.begin() as connection:
        # A test fills few tables, and this one query costs less than a DELETE for each of the others.
        row_flags = connection.execute(select(*(exists().select_from(table) for table in tables))).one()
        connection.execute(text("SET foreign_key_checks = 0"))
        for table in compress(tables, row_flags):
            connection.execute(table.delete())
        connection.execute(text("SET foreign_key_checks = 1"))
