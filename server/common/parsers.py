import json
import math
import re
from collections.abc import Mapping
from itertools import islice
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser

from common.errors import ApiError, ErrorCode

DEFAULT_MAX_BODY_SIZE_BYTES = 4096
CONTAINER_TYPES = (dict, list)
MAX_NESTING_DEPTH = 32
NESTING_MESSAGE = f"The request body is nested deeper than {MAX_NESTING_DEPTH} levels."

# Parsing can take 25 times the memory of the text. The largest backup has about 1,000,000 tokens.
MAX_TOKEN_COUNT = 2_000_000
# Matches a string, the start of an object or array, or any other literal.
TOKEN_PATTERN = re.compile(rb'"(?:[^"\\]++|\\.)*+"?|[{\[]|[-+.\w]+')


class BoundedJSONParser(BaseParser):
    """Parses JSON of limited size and depth. A view sets its limit in `max_body_size_bytes`.

    It does not extend JSONParser, for which DRF reads the whole body before calling `parse`.
    """

    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        view = (parser_context or {}).get("view")
        max_size_bytes = getattr(view, "max_body_size_bytes", DEFAULT_MAX_BODY_SIZE_BYTES)
        body = stream.read(max_size_bytes + 1)
        if len(body) > max_size_bytes:
            message = f"The request body exceeds {max_size_bytes} bytes."
            raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, message)
        if _exceeds_max_token_count(body):
            message = f"The request body has more than {MAX_TOKEN_COUNT} keys and values."
            raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, message)

        try:
            document = json.loads(
                body.decode("utf-8-sig"),
                parse_float=_parse_finite_float,
                parse_constant=_parse_finite_float,
            )
        except RecursionError:
            raise ParseError(NESTING_MESSAGE) from None
        except ValueError:
            raise ParseError("The request body is not valid JSON.") from None
        if _exceeds_max_depth(document):
            raise ParseError(NESTING_MESSAGE)
        return document


def _exceeds_max_token_count(body: bytes) -> bool:
    # Each token but the first follows one of these bytes, which are faster to count.
    if sum(map(body.count, b"[{,:")) < MAX_TOKEN_COUNT:
        return False
    return any(islice(TOKEN_PATTERN.finditer(body), MAX_TOKEN_COUNT, None))


def _parse_finite_float(literal: str) -> float:
    number = float(literal)
    if not math.isfinite(number):
        raise ParseError("The request body contains a number that is not finite.")
    return number


def _exceeds_max_depth(value: object, depth: int = 1) -> bool:
    if not isinstance(value, CONTAINER_TYPES):
        return False
    children = value.values() if isinstance(value, dict) else value
    return depth > MAX_NESTING_DEPTH or any(
        _exceeds_max_depth(child, depth + 1)
        for child in children
        if isinstance(child, CONTAINER_TYPES)
    )
