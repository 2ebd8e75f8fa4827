from pathlib import Path

import pytest
from sqlalchemy import text

from tests.database_setup import create_migrated_database
from tests.environment import DATABASE_URL

# The rows that version 1.0.0 stores for an account that has used every feature. Each line is one statement.
RELEASED_ROWS_PATH = Path(__file__).with_name("revision_0001.sql")


@pytest.fixture
def released_database():
    """The engine of a temporary database at revision 0001. Pass it to `upgrade_database`."""
    url = DATABASE_URL.set(database=f"{DATABASE_URL.database}_upgrade")
    database_engine = create_migrated_database(url, "0001")
    with database_engine.execution_options(no_parameters=True).begin() as connection:
        for statement in RELEASED_ROWS_PATH.read_text("utf-8").splitlines():
            connection.exec_driver_sql(statement)
    yield database_engine
    with database_engine.connect() as connection:
        connection.execute(text(f"DROP DATABASE `{url.database}`"))
