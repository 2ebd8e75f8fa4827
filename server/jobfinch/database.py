"""The MySQL engine, and one transaction for each request, task or command."""

import logging
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import contextmanager
from typing import Annotated, Any

import anyio
from fastapi import Depends
from sqlalchemy import create_engine, event
from sqlalchemy.orm import Session

from jobfinch.errors import REDIS_ERRORS, UnavailableError
from jobfinch.settings import get_settings

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 2
AFTER_COMMIT_KEY = "after_commit_callbacks"

logger = logging.getLogger(__name__)

engine = create_engine(
    get_settings().database_url,
    connect_args={"charset": "utf8mb4", "connect_timeout": CONNECT_TIMEOUT_SECONDS},
    # A read that follows a row lock must see what the lock's previous holder committed.
    isolation_level="READ COMMITTED",
    pool_size=POOL_SIZE,
    pool_pre_ping=True,
    # A session always ends its transaction, so the pool's own rollback would only add a round trip.
    pool_reset_on_return=None,
    # Parameters hold personal data, which must stay out of logged exceptions.
    hide_parameters=True,
)
connection_semaphore = anyio.Semaphore(POOL_SIZE)


def set_read_timeout(seconds: float) -> None:
    """Bound each wait for a reply from MySQL. Only the API does this; a migration or a task may take longer."""

    @event.listens_for(engine, "do_connect", named=True)
    def add_read_timeout(cparams: dict[str, Any], **_event_arguments: object) -> None:
        cparams["read_timeout"] = seconds


@contextmanager
def begin_transaction() -> Iterator[Session]:
    """Yield a session that commits on success, then runs its `run_after_commit` callbacks."""
    with Session(engine, expire_on_commit=False, info={AFTER_COMMIT_KEY: []}) as session:
        yield session
        session.commit()
    try:
        for callback in session.info[AFTER_COMMIT_KEY]:
            callback()
    except REDIS_ERRORS as error:
        logger.warning("Skipped after-commit callbacks because Redis is unavailable: %s", type(error).__name__)


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Enqueue a task or publish to Redis once `session` has committed.

    A Redis outage drops `callback` without failing the committed write, so a periodic task or a
    client refetch must be able to recover its work from the database.
    """
    session.info[AFTER_COMMIT_KEY].append(callback)


async def reserve_connection() -> AsyncIterator[None]:
    # Without this, worker threads that wait for a connection starve the threads that would release one.
    try:
        with anyio.fail_after(get_settings().database_timeout_seconds):
            await connection_semaphore.acquire()
    except TimeoutError as error:
        logger.error("No MySQL connection became free within DATABASE_TIMEOUT_SECONDS")
        raise UnavailableError("MySQL") from error
    try:
        yield
    finally:
        connection_semaphore.release()


def get_session(_reservation: Annotated[None, Depends(reserve_connection, scope="function")]) -> Iterator[Session]:
    with begin_transaction() as session:
        yield session


# The "function" scope commits before the response is sent, so a failed commit is never acknowledged.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
