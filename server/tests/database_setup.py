from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import create_engine, text


def create_migrated_database(url):
    """Replace the database of `url`, which must be the `DATABASE_URL` setting, with one that has empty tables."""
    with create_engine(url.set(database="")).connect() as connection:
        connection.execute(text(f"DROP DATABASE IF EXISTS `{url.database}`"))
        connection.execute(text(f"CREATE DATABASE `{url.database}`"))
    command.upgrade(Config(Path(__file__).parents[1] / "alembic.ini"), "head")
