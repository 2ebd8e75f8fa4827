from sqlalchemy import select

from jobfinch.database import engine
from jobfinch.models import Base


def dump_tables():
    """Return the rows of every table, each as text, by table name."""
    with engine.connect() as connection:
        return {
            name: {repr(row) for row in map(tuple, connection.execute(select(table)))}
            for name, table in Base.metadata.tables.items()
        }
