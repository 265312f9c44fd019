from unittest import mock

import pytest
from django.db import OperationalError, connection

pytestmark = pytest.mark.django_db


def test_health_succeeds_with_one_query(api_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        response = api_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_returns_503_when_the_database_fails(api_client):
    with mock.patch.object(connection, "cursor", side_effect=OperationalError):
        response = api_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
