"""Keeps request values out of the logs: query strings and exception messages can both hold them."""

import logging
import traceback
from collections.abc import Iterator

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"


def _iterate_traceback_lines(error: BaseException, *, visited_ids: set[int]) -> Iterator[str]:
    """Yield the frames and type of `error`, after those of its causes, without any message."""
    visited_ids.add(id(error))
    grouped_errors = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    for cause in (error.__cause__ or error.__context__, *grouped_errors):
        if cause is not None and id(cause) not in visited_ids:
            yield from _iterate_traceback_lines(cause, visited_ids=visited_ids)
    yield "Traceback (most recent call last):\n"
    yield from traceback.format_tb(error.__traceback__)
    yield f"{type(error).__module__}.{type(error).__qualname__}\n"


def _remove_exception_messages(record: logging.LogRecord) -> bool:
    # PostgreSQL quotes the offending row in a constraint violation, and pydantic quotes its input.
    if record.exc_info and record.exc_info[1] is not None:
        record.exc_text = "".join(_iterate_traceback_lines(record.exc_info[1], visited_ids=set())).rstrip()
    return True


def _remove_query_strings(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(value.partition("?")[0] if isinstance(value, str) else value for value in record.args)
    return True


def configure_logging() -> None:
    """Send every logger but Uvicorn's access log to standard error. Call it after Uvicorn has configured its own."""
    handler = logging.StreamHandler()
    handler.addFilter(_remove_exception_messages)
    logging.basicConfig(format=LOG_FORMAT, handlers=[handler], force=True)
    logging.getLogger("uvicorn").handlers = [handler]
    # Uvicorn logs WebSocket requests to its error logger.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(_remove_query_strings)
