"""Keeps personal data out of the logs of API processes and workers, whichever library writes the record."""

import copy
import logging
import traceback
from collections.abc import Mapping
from typing import Any

from sqlalchemy.exc import DBAPIError

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
# uvicorn starts the record of each request and WebSocket handshake with the client's address.
CLIENT_ADDRESS_PREFIX = "%s - "


def describe_error(error: BaseException) -> str:
    """Return the type of `error` and its MySQL, SMTP or OS error number. Its message can quote a user's data."""
    source = error.orig if isinstance(error, DBAPIError) and error.orig else error
    numbers = [str(argument) for argument in source.args[:1] if isinstance(argument, int)]
    return " ".join([type(error).__name__, *numbers])


def remove_query_string(value: object) -> object:
    return value.partition("?")[0] if isinstance(value, str) else value


class RedactingFormatter(logging.Formatter):
    """Omits client addresses, query strings and the messages of exceptions."""

    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        # Another handler's formatter may have cached the full text.
        record.exc_text = None
        if isinstance(record.args, Mapping):
            # Celery passes the repr of a failed task's exception as `exc`.
            if "exc" in record.args:
                record.args = {**record.args, "exc": str(record.args["exc"]).partition("(")[0]}
        elif record.args and record.name.startswith("uvicorn") and record.msg.startswith(CLIENT_ADDRESS_PREFIX):
            record.msg = record.msg.removeprefix(CLIENT_ADDRESS_PREFIX)
            record.args = tuple(map(remove_query_string, record.args[1:]))
        return super().format(record)

    def formatException(self, ei: Any) -> str:  # noqa: N802
        _error_type, error, frames = ei
        if error is None:
            return ""
        return "".join(["Traceback (most recent call last):\n", *traceback.format_tb(frames), describe_error(error)])


def redact_handlers(logger: logging.Logger, **_signal_arguments: object) -> None:
    for handler in logger.handlers:
        handler.setFormatter(RedactingFormatter(LOG_FORMAT))


def configure_api_logging() -> None:
    """uvicorn creates its handlers before it imports the application, and gives the root logger none."""
    logging.basicConfig()
    for name in ("root", "uvicorn", "uvicorn.access"):
        redact_handlers(logging.getLogger(name))
