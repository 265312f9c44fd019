from unittest import mock

import pytest
import redis
from django.db import InterfaceError, OperationalError
from rest_framework.test import APIClient

from common.tests.responses import get_error

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("path", ["/unknown", "/pins/", "/admin/", "/static/admin/css/base.css"])
def test_path_outside_the_api_returns_404(api_client, path):
    assert get_error(api_client.get(path)) == (404, "not_found")


def test_unsupported_method_returns_405(api_client):
    response = api_client.put("/pins")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response["Allow"]


def test_unknown_host_returns_400(api_client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]
    settings.SECURE_SSL_REDIRECT = True

    assert get_error(api_client.get("/pins")) == (400, "invalid_request")


def test_response_is_json_for_any_accept_header(api_client):
    assert api_client.get("/health", headers={"Accept": "text/html"}).json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("exception", "expected_error"),
    [
        (OperationalError("private"), (503, "service_unavailable")),
        (InterfaceError("private"), (503, "service_unavailable")),
        (redis.TimeoutError("private"), (503, "service_unavailable")),
        (RuntimeError("private"), (500, "internal_error")),
    ],
)
def test_exception_returns_a_generic_error(exception, expected_error):
    with mock.patch("community.views.get_active_pin", side_effect=exception):
        response = APIClient(raise_request_exception=False).get("/pins?placeKey=key")

    assert get_error(response) == expected_error
    assert "private" not in response.text


def test_validation_message_names_the_field(api_client):
    response = api_client.post("/auth/request", {"email": "dana@example.com", "name": "Dana"})

    assert response.json()["message"] == "name: Unknown field."
