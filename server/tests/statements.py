from contextlib import contextmanager

from sqlalchemy import event

from jobfinch.database import engine


@contextmanager
def record_statements():
    """Yield a list that receives the SQL of each statement that the server runs."""
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
