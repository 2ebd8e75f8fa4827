"""Recognizes the retry of a request that sends a message, so that the message is stored and mailed once."""

from typing import Annotated

from fastapi import Header

from jobfinch.hashing import compute_keyed_hash
from jobfinch.schemas import Schema

IdempotencyKey = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        max_length=255,
        description="A request that repeats this key and the body gets the first response, and sends nothing.",
    ),
]


def compute_request_hash(idempotency_key: str | None, body: Schema) -> str | None:
    """Return a value that only a request and its retries share, or None without `idempotency_key`."""
    return compute_keyed_hash(idempotency_key, body.model_dump_json()) if idempotency_key else None
