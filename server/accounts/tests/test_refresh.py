from datetime import timedelta

import jwt
import pytest
from rest_framework_simplejwt.tokens import AccessToken

from accounts.sessions import start_session
from accounts.tasks import delete_expired_credentials
from accounts.tests.factories import UserFactory, create_token_client
from common.tests.responses import get_error

pytestmark = pytest.mark.django_db


def post_refresh(token):
    return create_token_client(token).post("/auth/refresh")


def test_refresh_returns_the_same_uid(user):
    assert post_refresh(start_session(user)).json()["uid"] == str(user.id)


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_token_lasts_90_days(user, frozen_clock, age_days, expected_status):
    token = start_session(user)
    frozen_clock.shift(timedelta(days=age_days))

    assert post_refresh(token).status_code == expected_status


def test_renewed_session_survives_its_original_expiry(user, frozen_clock):
    token = start_session(user)
    frozen_clock.shift(timedelta(days=60))
    renewed_token = post_refresh(token).json()["token"]

    frozen_clock.shift(timedelta(days=60))
    delete_expired_credentials()

    assert post_refresh(renewed_token).status_code == 200


def test_token_stays_valid_when_the_renewal_response_is_lost(user):
    token = start_session(user)
    post_refresh(token)

    assert post_refresh(token).status_code == 200


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer a b", "Bearer a.b.c", "Bearer é", "Basic a"]
)
def test_malformed_authorization_returns_401(api_client, header):
    response = api_client.post("/auth/refresh", headers={"Authorization": header})

    assert get_error(response) == (401, "not_authenticated")
    assert response["WWW-Authenticate"] == "Bearer"


def test_token_signed_with_another_key_returns_401(user):
    claims = AccessToken(start_session(user)).payload

    assert post_refresh(jwt.encode(claims, "another-key" * 4)).status_code == 401


def test_token_without_a_session_returns_401(user):
    start_session(user)

    assert post_refresh(AccessToken.for_user(user)).status_code == 401


def test_token_of_a_deactivated_account_returns_401():
    assert post_refresh(start_session(UserFactory(is_active=False))).status_code == 401


def test_refresh_has_a_fixed_query_count(authenticated_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        authenticated_client.post("/auth/refresh")
