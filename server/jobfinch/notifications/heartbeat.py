"""Compares the open streams with MySQL, which recovers any notification or revocation that was never published."""

import asyncio
import logging

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError

from jobfinch.auth.models import AccessToken
from jobfinch.clock import get_now
from jobfinch.database import begin_transaction, connection_semaphore
from jobfinch.notifications.connections import CLOSE_CODE_UNAUTHORIZED, list_connections
from jobfinch.notifications.models import Notification

HEARTBEAT_INTERVAL_SECONDS = 25

logger = logging.getLogger(__name__)


def fetch_valid_token_ids(token_ids: list[str]) -> set[str]:
    statement = select(AccessToken.id).where(AccessToken.id.in_(token_ids), AccessToken.expires_at > get_now())
    with begin_transaction() as session:
        return set(session.scalars(statement))


def fetch_latest_notification_ids(user_ids: list[str]) -> dict[str, int]:
    statement = select(Notification.user_id, func.max(Notification.id)).where(Notification.user_id.in_(user_ids))
    with begin_transaction() as session:
        return dict(session.execute(statement.group_by(Notification.user_id)).all())


async def send_heartbeats() -> None:
    connections = list_connections()
    if not connections:
        return
    async with connection_semaphore:
        valid_token_ids = await run_in_threadpool(fetch_valid_token_ids, [item.token_id for item in connections])
        latest_ids = await run_in_threadpool(fetch_latest_notification_ids, [item.user_id for item in connections])
    for connection in connections:
        if connection.token_id in valid_token_ids:
            connection.send_message({"type": "heartbeat", "latestId": latest_ids.get(connection.user_id, 0)})
        else:
            connection.close_socket(CLOSE_CODE_UNAUTHORIZED)


async def run_heartbeats() -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        try:
            await send_heartbeats()
        except SQLAlchemyError as error:
            logger.warning("Skipped a stream heartbeat after %s", type(error).__name__)
