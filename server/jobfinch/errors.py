"""The errors that services raise. `error_handlers.py` turns them into responses."""

from typing import ClassVar

import kombu.exceptions
import redis
from pydantic import BaseModel

# Celery reports a broker failure with kombu's error, and the Redis client with its own.
REDIS_ERRORS = (redis.RedisError, kombu.exceptions.OperationalError)


class ApiError(Exception):
    """`code` is stable, and the app maps it to the user's words. `message` is for developers."""

    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, field_errors: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.headers: dict[str, str] = {}
        self.resources: dict[str, BaseModel] = {}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, message: str) -> None:
        super().__init__("unauthorized", message)


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The record does not exist, or belongs to another user or company."""

    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} {resource_id!r} does not exist")


class ConflictError(ApiError):
    """`resources` are added to the response body, such as the current `cv`."""

    status_code = 409

    def __init__(self, code: str, message: str, **resources: BaseModel) -> None:
        super().__init__(code, message)
        self.resources = resources


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    """`field_errors` maps a camelCase field path to text that the app shows beside that field."""

    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"Rate limit {limit_name!r} exceeded; retry in {retry_after_seconds} seconds")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class UnavailableError(ApiError):
    status_code = 503

    def __init__(self, dependency_name: str) -> None:
        super().__init__("service_unavailable", f"{dependency_name} is unavailable")
