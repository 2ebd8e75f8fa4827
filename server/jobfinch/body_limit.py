"""Refuses an oversized request body before it is read whole.

Starlette's own middleware answers in plain text, which breaks the API's error format.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 1024 * 1024
# Upload routes apply their own, lower limit to the file itself.
MAX_MULTIPART_BODY_BYTES = 21 * 1024 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, upload_paths: set[str]) -> None:
        self.app = app
        self.upload_paths = upload_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        headers = Headers(scope=scope)
        # Not by Content-Type: a JSON route reads its body into memory whichever type the client declares.
        max_bytes = MAX_MULTIPART_BODY_BYTES if scope["path"] in self.upload_paths else MAX_BODY_BYTES
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            # FastAPI turns any other exception type that is raised while it reads a body into a 400.
            if byte_count > max_bytes:
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(headers.get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
