"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml."""

from pathlib import Path

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from hypothesis import HealthCheck, settings

from accounts.sessions import start_session
from accounts.tests.factories import UserFactory
from accounts.tests.sign_in_requests import obtain_code
from addresses.tests.factories import AddressFactory
from backups.tests.factories import create_snapshot
from common.rate_limits import rate_limiter

ENABLED_CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
    "negative_data_rejection",
    "ignored_auth",
)

config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "generation": {"mode": "all"},
        "checks": {"enabled": False} | {name: {"enabled": True} for name in ENABLED_CHECKS},
    }
)
schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.yaml", config=config)
schema.app = WSGIHandler()

pytestmark = pytest.mark.django_db(transaction=True)


def validate_case(case, user):
    headers = {"Authorization": f"Bearer {start_session(user)}", "Host": "testserver"}
    return case.call_and_validate(headers=headers)


@schema.parametrize()
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
def test_response_is_documented(case):
    # An earlier case may have reached a rate limit, signed out or deleted its account.
    rate_limiter.storage.reset()

    validate_case(case, UserFactory())


# Generated requests cannot reach the following responses, which need an existing id or code.


def test_snapshot_response_is_documented(user):
    path_parameters = {"id": str(create_snapshot(user).id)}
    case = schema["/snapshots/{id}"]["GET"].Case(path_parameters=path_parameters)

    assert validate_case(case, user).status_code == 200


def test_contribution_response_is_documented(user):
    address = AddressFactory()
    body = {"placeKey": address.provider_ref, "lat": address.lat, "lon": address.lon}

    assert validate_case(schema["/contributions"]["POST"].Case(body=body), user).status_code == 200


def test_verification_response_is_documented(user):
    body = {"email": user.email, "code": obtain_code(user.email)}

    assert validate_case(schema["/auth/verify"]["POST"].Case(body=body), user).status_code == 200
