"""The open streams of this API process. Only the event loop's thread uses this module."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

from fastapi import status
from pydantic_core import to_json

CLOSE_CODE_UNAUTHORIZED = 4401
MAX_QUEUED_MESSAGE_COUNT = 1000


@dataclass(eq=False)
class StreamConnection:
    user_id: str
    token_id: str
    # Each entry is a JSON message to send, or the code to close the socket with.
    queue: asyncio.Queue[str | int] = field(default_factory=asyncio.Queue)

    def send_message(self, message: dict[str, object]) -> None:
        """Queue `message` without waiting, so that one slow client delays no other."""
        if self.queue.qsize() < MAX_QUEUED_MESSAGE_COUNT:
            self.queue.put_nowait(to_json(message).decode())
        else:
            self.close_socket(status.WS_1013_TRY_AGAIN_LATER)

    def close_socket(self, code: int) -> None:
        while not self.queue.empty():
            self.queue.get_nowait()
        self.queue.put_nowait(code)


connections_by_user_id: dict[str, set[StreamConnection]] = {}


def list_connections() -> list[StreamConnection]:
    return [connection for connections in connections_by_user_id.values() for connection in connections]


@contextmanager
def register_connection(connection: StreamConnection) -> Iterator[None]:
    user_connections = connections_by_user_id.setdefault(connection.user_id, set())
    user_connections.add(connection)
    try:
        yield
    finally:
        user_connections.remove(connection)
        if not user_connections:
            del connections_by_user_id[connection.user_id]
