"""The synchronous Redis client of this process."""

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from jobfinch.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1

redis_client = Redis.from_url(
    get_settings().redis_url,
    socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    socket_timeout=REDIS_TIMEOUT_SECONDS,
    # One immediate retry replaces a stale connection; more would delay requests during an outage.
    retry=Retry(NoBackoff(), 1),
)


def get_channel_name(topic: str) -> str:
    """Return the pub/sub channel of `topic`. Channels span all Redis databases, so the name holds the index."""
    return f"jobfinch:{redis_client.get_connection_kwargs().get('db', 0)}:{topic}"
