import logging

import pytest

from common.log_formatter import RedactingFormatter

PRIVATE_TEXT = "100 Main St"


def format_record(**attributes):
    return RedactingFormatter().format(logging.makeLogRecord(attributes))


def raise_chained_error():
    raise RuntimeError(PRIVATE_TEXT) from ValueError(PRIVATE_TEXT)


def test_query_string_is_redacted():
    line = format_record(msg="GET %s failed", args=("/search?state=OH&q=100+Main+St",))

    assert line == "GET /search?[redacted] failed"


def test_traceback_keeps_types_and_frames_but_no_messages():
    with pytest.raises(RuntimeError) as raised:
        raise_chained_error()

    text = format_record(exc_info=(raised.type, raised.value, raised.tb))

    assert PRIVATE_TEXT not in text
    assert all(name in text for name in ("RuntimeError", "ValueError", "raise_chained_error"))


def test_exception_argument_is_replaced_by_its_type():
    line = format_record(msg="Request %d failed: %s", args=(1, ValueError(PRIVATE_TEXT)))

    assert line == "Request 1 failed: ValueError"
