"""Streams a body of twice the limit to every operation that has one, and counts the bytes that the server reads."""

import re

import httpx2
import pytest

from jobfinch.body_limit import MAX_BODY_BYTES, MAX_MULTIPART_BODY_BYTES
from jobfinch.main import app
from tests.properties.operations import OPERATIONS, get_body_media_type

CHUNK = b" " * 256 * 1024
MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n'

JSON_OPERATIONS = [item.label for item in OPERATIONS if get_body_media_type(item) == "application/json"]
UPLOAD_OPERATIONS = [item.label for item in OPERATIONS if get_body_media_type(item) == "multipart/form-data"]
LIMITS = [
    pytest.param(JSON_OPERATIONS, "application/json", MAX_BODY_BYTES, id="json"),
    pytest.param(JSON_OPERATIONS, MULTIPART_TYPE, MAX_BODY_BYTES, id="json_declared_as_multipart"),
    pytest.param(UPLOAD_OPERATIONS, MULTIPART_TYPE, MAX_MULTIPART_BODY_BYTES, id="upload"),
]


async def stream_body(operation, headers, byte_count):
    """Return the response's status and the number of bytes read. `TestClient` would buffer the whole body."""
    method, path = re.sub(r"\{\w+\}", "1", operation).split()
    read_byte_count = 0

    async def generate_chunks():
        nonlocal read_byte_count
        for index in range(byte_count // len(CHUNK)):
            read_byte_count += len(CHUNK)
            yield CHUNK if index else PART_HEADER.ljust(len(CHUNK))

    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://testserver") as client:
        response = await client.request(method, path, content=generate_chunks(), headers=headers)
    return response.status_code, read_byte_count


@pytest.mark.parametrize(("operations", "media_type", "max_bytes"), LIMITS)
def test_body_with_an_oversized_content_length_is_refused_unread(client, operations, media_type, max_bytes):
    headers = {"Content-Type": media_type, "Content-Length": str(2 * max_bytes)}

    results = {item: client.portal.call(stream_body, item, headers, 2 * max_bytes) for item in operations}

    assert results == dict.fromkeys(operations, (413, 0))


@pytest.mark.parametrize(("operations", "media_type", "max_bytes"), LIMITS)
def test_chunked_body_is_refused_at_the_first_chunk_over_the_limit(client, operations, media_type, max_bytes):
    headers = {"Content-Type": media_type}

    results = {item: client.portal.call(stream_body, item, headers, 2 * max_bytes) for item in operations}

    assert results == dict.fromkeys(operations, (413, max_bytes + len(CHUNK)))
