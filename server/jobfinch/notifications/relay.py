"""Forwards Redis messages to this process's streams, over one subscription."""

import asyncio
import logging

from redis.asyncio import Redis

from jobfinch.auth.tokens import REVOKED_TOKENS_CHANNEL
from jobfinch.notifications.connections import CLOSE_CODE_UNAUTHORIZED, connections_by_user_id, list_connections
from jobfinch.notifications.service import NOTIFICATION_BATCH, NOTIFICATIONS_CHANNEL
from jobfinch.redis_client import REDIS_TIMEOUT_SECONDS
from jobfinch.settings import get_settings

RESUBSCRIBE_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


def dispatch_message(message: dict[str, str]) -> None:
    source = (message["type"], message["channel"])
    if source == ("message", NOTIFICATIONS_CHANNEL):
        for notification in NOTIFICATION_BATCH.validate_json(message["data"]):
            for connection in connections_by_user_id.get(notification.user_id, ()):
                connection.send_message({"type": "notification", "notification": notification})
    elif source == ("message", REVOKED_TOKENS_CHANNEL):
        for connection in list_connections():
            if connection.token_id == message["data"]:
                connection.close_socket(CLOSE_CODE_UNAUTHORIZED)
    elif source == ("subscribe", NOTIFICATIONS_CHANNEL):
        # Redis keeps nothing for an absent subscriber. `ready` makes each client fetch what it missed.
        for connection in list_connections():
            connection.send_message({"type": "ready"})


async def consume_subscription() -> None:
    client = Redis.from_url(
        get_settings().redis_url,
        decode_responses=True,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
    )
    async with client, client.pubsub() as subscription:
        await subscription.subscribe(REVOKED_TOKENS_CHANNEL, NOTIFICATIONS_CHANNEL)
        while True:
            # The client sends its health check only between reads, so each read needs a timeout.
            if message := await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                dispatch_message(message)


async def run_relay() -> None:
    while True:
        try:
            await consume_subscription()
        except Exception as error:
            # An uncaught error would stop the relay until the process restarts.
            logger.warning("Resubscribing to Redis after %s", type(error).__name__)
        await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)
