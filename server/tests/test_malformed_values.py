"""Replaces each field of each valid request with a value that PostgreSQL or JSON cannot hold."""

import json
from urllib.parse import urlencode

import pytest

from addresses.tests.factories import AddressMatchFactory
from backups.tests.factories import build_upload_body
from common.tests.responses import get_error

MATCH = AddressMatchFactory()
PLACEHOLDER = "PLACEHOLDER"

VALID_BODIES = {
    "/auth/request": {"email": "dana@example.com"},
    "/auth/verify": {"email": "dana@example.com", "code": "123456"},
    "/contributions": {
        "placeKey": MATCH.normalized_key,
        "lat": MATCH.lat,
        "lon": MATCH.lon,
        "label": "Side door",
        "targetPinId": None,
    },
    "/snapshots": build_upload_body(),
}
VALID_QUERIES = {
    "/pins": {"placeKey": MATCH.normalized_key},
    "/search": {"state": "OH", "q": "100 E Main St"},
}

MALFORMED_JSON_VALUES = {
    "NaN": "NaN",
    "Infinity": "-Infinity",
    "float overflow": "1e999",
    "integer beyond the float range": "9" * 400,
    "NUL": r'"a\u0000b"',
    "lone high surrogate": r'"a\ud83d"',
    "lone low surrogate": r'"\udeaab"',
    "deep arrays": "[" * 1500 + "]" * 1500,
    "deep objects": '{"":' * 700 + "0" + "}" * 700,
}


def list_fields(fields_by_path):
    return [(path, name) for path, fields in fields_by_path.items() for name in fields]


def post_with_value(client, path, field_name, json_value):
    template = json.dumps({**VALID_BODIES[path], field_name: PLACEHOLDER})
    body = template.replace(f'"{PLACEHOLDER}"', json_value)
    return client.post(path, body, content_type="application/json")


def get_with_value(client, path, parameter_name, encoded_value):
    template = urlencode({**VALID_QUERIES[path], parameter_name: PLACEHOLDER})
    return client.get(f"{path}?{template.replace(PLACEHOLDER, encoded_value)}")


@pytest.mark.parametrize(("path", "field_name"), list_fields(VALID_BODIES))
def test_malformed_body_field_returns_400(authenticated_client, path, field_name):
    errors = {
        description: get_error(post_with_value(authenticated_client, path, field_name, json_value))
        for description, json_value in MALFORMED_JSON_VALUES.items()
    }

    assert errors == dict.fromkeys(MALFORMED_JSON_VALUES, (400, "invalid_request"))


@pytest.mark.parametrize("path", VALID_BODIES)
def test_unmodified_body_passes_validation(authenticated_client, path):
    response = authenticated_client.post(path, VALID_BODIES[path])

    assert b"invalid_request" not in response.content


@pytest.mark.parametrize(("path", "parameter_name"), list_fields(VALID_QUERIES))
def test_nul_in_a_query_parameter_returns_400(api_client, path, parameter_name):
    response = get_with_value(api_client, path, parameter_name, "1+Main%00+St")

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.django_db
@pytest.mark.parametrize("encoded_value", ["1+Main%ED%A0%BD+St", "1+Main%FF+St", "1+Main%+St"])
@pytest.mark.parametrize(("path", "parameter_name"), [("/pins", "placeKey"), ("/search", "q")])
def test_undecodable_query_parameter_is_read_as_text(
    api_client, path, parameter_name, encoded_value
):
    assert get_with_value(api_client, path, parameter_name, encoded_value).status_code == 200
