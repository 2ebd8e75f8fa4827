"""Serves one WebSocket: authenticates its first message, then sends the connection's queue."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import anyio
from fastapi import FastAPI, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from jobfinch.auth.tokens import authenticate_token
from jobfinch.database import begin_transaction, connection_semaphore
from jobfinch.errors import UnauthorizedError
from jobfinch.notifications.connections import CLOSE_CODE_UNAUTHORIZED, StreamConnection, register_connection
from jobfinch.notifications.heartbeat import run_heartbeats
from jobfinch.notifications.relay import run_relay
from jobfinch.notifications.schemas import StreamCredentials

AUTHENTICATION_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def run_stream_tasks(_app: FastAPI) -> AsyncIterator[None]:
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(run_relay)
        task_group.start_soon(run_heartbeats)
        yield
        task_group.cancel_scope.cancel()


def create_connection(token: str) -> StreamConnection:
    with begin_transaction() as session:
        access_token = authenticate_token(session, token)
    if access_token.user.deletion_requested_at is not None:
        raise UnauthorizedError("The account is pending deletion")
    return StreamConnection(access_token.user_id, access_token.id)


async def authenticate_socket(websocket: WebSocket) -> StreamConnection:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        credentials = StreamCredentials.model_validate_json(message.get("text") or "")
        async with connection_semaphore:
            return await run_in_threadpool(create_connection, credentials.token)
    except (TimeoutError, ValidationError) as error:
        reason = f"The first message must be {{token}}, within {AUTHENTICATION_TIMEOUT_SECONDS} seconds"
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, reason) from error
    except UnauthorizedError as error:
        raise WebSocketException(CLOSE_CODE_UNAUTHORIZED, error.message) from error
    except SQLAlchemyError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "MySQL is unavailable") from error


async def send_queued_messages(websocket: WebSocket, connection: StreamConnection) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(entry := await connection.queue.get(), str):
            await websocket.send_text(entry)
        await websocket.close(entry)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def serve_stream(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        connection = await authenticate_socket(websocket)
    except WebSocketDisconnect:
        return
    with register_connection(connection):
        connection.send_message({"type": "ready"})
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(send_queued_messages, websocket, connection)
            await wait_for_disconnect(websocket)
            task_group.cancel_scope.cancel()
