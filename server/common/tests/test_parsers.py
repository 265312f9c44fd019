import io
from types import SimpleNamespace

import pytest
from rest_framework.exceptions import ParseError

from common.errors import ApiError
from common.parsers import BoundedJSONParser
from common.tests.responses import get_error


def parse_stream(stream, max_size_bytes=100_000):
    view = SimpleNamespace(max_body_size_bytes=max_size_bytes)
    return BoundedJSONParser().parse(stream, parser_context={"view": view})


def test_body_at_the_size_limit_is_parsed():
    assert parse_stream(io.BytesIO(b"[1.5]"), max_size_bytes=5) == [1.5]


def test_oversized_body_is_refused_without_reading_it_all():
    stream = io.BytesIO(b" " * 1000)

    with pytest.raises(ApiError, match="exceeds 5 bytes"):
        parse_stream(stream, max_size_bytes=5)
    assert stream.tell() == 6


@pytest.mark.parametrize("body", [b"[{},{},{}]", b"[1,-2e3,null]", b'{"a":["b"]}'])
def test_body_with_too_many_tokens_is_refused(monkeypatch, body):
    monkeypatch.setattr("common.parsers.MAX_TOKEN_COUNT", 3)

    with pytest.raises(ApiError, match="more than 3 keys and values"):
        parse_stream(io.BytesIO(body))


def test_string_counts_as_one_token(monkeypatch):
    monkeypatch.setattr("common.parsers.MAX_TOKEN_COUNT", 1)

    assert parse_stream(io.BytesIO(rb'"a \" [{}, 1] \\"')) == 'a " [{}, 1] \\'


def test_body_at_the_depth_limit_is_parsed():
    assert len(parse_stream(io.BytesIO(b"[" * 32 + b"]" * 32))) == 1


@pytest.mark.parametrize("depth", [33, 900, 10_000])
def test_deeper_body_is_refused(depth):
    with pytest.raises(ParseError, match="nested deeper"):
        parse_stream(io.BytesIO(b'{"a":' * depth + b"1" + b"}" * depth))


@pytest.mark.parametrize("body", [b"NaN", b"-Infinity", b"[1e999]"])
def test_non_finite_number_is_refused(body):
    with pytest.raises(ParseError, match="not finite"):
        parse_stream(io.BytesIO(body))


@pytest.mark.parametrize("body", [b"", b"{", b'"\xff"', b"null", b"[]", b"1", rb'{"\ud800": 1}'])
def test_malformed_body_returns_400(api_client, body):
    response = api_client.post("/auth/request", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_default_size_limit_returns_413(api_client):
    response = api_client.post("/auth/request", {"email": "a" * 5000})

    assert get_error(response) == (413, "payload_too_large")


def test_form_body_returns_415(api_client):
    response = api_client.post("/auth/request", {"email": "dana@example.com"}, format="multipart")

    assert get_error(response) == (415, "unsupported_media_type")
