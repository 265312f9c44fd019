"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml."""

from pathlib import Path

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from hypothesis import HealthCheck, settings

from accounts.sessions import start_session
from accounts.tests.factories import UserFactory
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


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
def test_response_is_documented(case):
    # An earlier case may have reached a rate limit, signed out or deleted its account.
    rate_limiter.storage.reset()
    token = start_session(UserFactory())

    case.call_and_validate(headers={"Authorization": f"Bearer {token}", "Host": "testserver"})
