"""A WebSocket client for the stream of a real API process."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

from tests.waiting import TIMEOUT_SECONDS


def read_until(stream, message_type):
    """Return the first message of `message_type`, which at most two other messages may precede."""
    messages = (json.loads(stream.recv(TIMEOUT_SECONDS)) for _ in range(3))
    return next(message for message in messages if message["type"] == message_type)


@contextmanager
def open_stream(api, seeker):
    with connect(str(api.base_url.copy_with(scheme="ws", path="/notifications/stream")), proxy=None) as stream:
        stream.send(json.dumps({"token": seeker.token}))
        read_until(stream, "ready")
        yield stream
