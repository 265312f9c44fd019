import logging
import re
import traceback
from typing import Any

QUERY_STRING_PATTERN = re.compile(r"\?\S+")


class RedactingFormatter(logging.Formatter):
    """Omits query strings and exception messages, because libraries put users' text in both."""

    def format(self, record: logging.LogRecord) -> str:
        # Daphne also passes an exception as an argument of its message.
        if isinstance(record.args, tuple):
            record.args = tuple(
                type(argument).__name__ if isinstance(argument, BaseException) else argument
                for argument in record.args
            )
        return super().format(record)

    def formatMessage(self, record: logging.LogRecord) -> str:
        return QUERY_STRING_PATTERN.sub("?[redacted]", super().formatMessage(record))

    def formatException(self, exc_info: Any) -> str:
        exceptions: list[BaseException] = []
        exception = exc_info[1]
        while exception is not None and exception not in exceptions:
            exceptions.append(exception)
            exception = exception.__cause__ or exception.__context__
        return "\nCaused by ".join(map(_format_type_and_frames, exceptions))


def _format_type_and_frames(exception: BaseException) -> str:
    frames = "".join(traceback.format_tb(exception.__traceback__))
    return f"{type(exception).__module__}.{type(exception).__qualname__}\n{frames}".rstrip()
