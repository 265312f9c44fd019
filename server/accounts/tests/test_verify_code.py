from collections import Counter
from datetime import timedelta
from functools import partial
from unittest import mock

import pytest

from accounts.models import User
from accounts.tests.factories import UserFactory, create_token_client
from accounts.tests.sign_in_requests import (
    EMAIL,
    build_wrong_code,
    fail_verification,
    obtain_code,
    post_code_request,
    post_verification,
)
from common.tests.concurrency import run_concurrently
from common.tests.responses import count_statuses, get_error

pytestmark = pytest.mark.django_db


def fail_across_resends(clock, attempt_counts):
    """Returns the last code."""
    for attempt_count in attempt_counts:
        code = obtain_code()
        fail_verification(code, attempt_count)
        clock.shift(60)
    return code


def test_first_sign_in_creates_an_account_without_a_password():
    response = post_verification(obtain_code())

    user = User.objects.get(email=EMAIL)
    assert response.json() == {"token": mock.ANY, "uid": str(user.id)}
    assert not user.has_usable_password()


def test_returned_token_authenticates():
    token = post_verification(obtain_code()).json()["token"]

    assert create_token_client(token).post("/auth/refresh").status_code == 200


def test_case_and_surrounding_spaces_do_not_matter():
    user = UserFactory(email=EMAIL)
    code = obtain_code(" DANA@example.com")

    response = post_verification(f" {code} ", "Dana@Example.COM\n")

    assert response.json()["uid"] == str(user.id)


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a", "١٢٣٤٥٦", 123456, None])
def test_malformed_code_is_rejected(code):
    assert get_error(post_verification(code)) == (400, "invalid_request")


def test_code_works_only_for_its_own_address():
    response = post_verification(obtain_code(), "other@example.com")

    assert get_error(response) == (400, "expired_code")


def test_code_works_once():
    code = obtain_code()
    post_verification(code)

    assert get_error(post_verification(code)) == (400, "expired_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(frozen_clock, age_seconds, expected_status):
    code = obtain_code()
    frozen_clock.shift(age_seconds)

    assert post_verification(code).status_code == expected_status


def test_resend_replaces_the_code(frozen_clock):
    with mock.patch("secrets.randbelow", side_effect=[111111, 222222]):
        obtain_code()
        frozen_clock.shift(60)
        obtain_code()

    assert get_error(post_verification("111111")) == (400, "incorrect_code")
    assert post_verification("222222").status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status):
    code = obtain_code()
    fail_verification(code, failure_count)

    assert post_verification(code).status_code == expected_status


def test_ten_failures_across_resends_block_the_correct_code(frozen_clock):
    code = fail_across_resends(frozen_clock, [4, 4, 2])

    response = post_verification(code)

    assert get_error(response) == (429, "too_many_attempts")
    assert response["Retry-After"] == str(24 * 3600 - 180)


def test_ten_failures_block_new_codes_for_a_day(frozen_clock):
    fail_across_resends(frozen_clock, [5, 5])

    assert get_error(post_code_request()) == (429, "too_many_attempts")
    frozen_clock.shift(timedelta(days=1))
    assert post_verification(obtain_code()).status_code == 200


def test_failure_is_the_same_for_known_and_unknown_addresses(user):
    known = post_verification("123456", user.email)
    unknown = post_verification("123456", "unknown@example.com")

    assert (known.status_code, known.serialize()) == (unknown.status_code, unknown.serialize())


def test_deactivated_account_cannot_sign_in():
    UserFactory(email=EMAIL, is_active=False)

    assert get_error(post_verification(obtain_code())) == (403, "account_deactivated")


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_a_code_sign_in_once():
    responses = run_concurrently([partial(post_verification, obtain_code())] * 10)

    assert count_statuses(responses) == {200: 1, 400: 9}


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_get_five_attempts():
    wrong_code = build_wrong_code(obtain_code())

    responses = run_concurrently([partial(post_verification, wrong_code)] * 12)

    errors = Counter(map(get_error, responses))
    assert errors == {(400, "incorrect_code"): 5, (400, "expired_code"): 7}


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_stop_at_the_tenth_failure(frozen_clock):
    wrong_code = build_wrong_code(fail_across_resends(frozen_clock, [4, 4, 0]))

    responses = run_concurrently([partial(post_verification, wrong_code)] * 8)

    assert count_statuses(responses) == {400: 2, 429: 6}


def test_verify_has_a_fixed_query_count(user, django_assert_num_queries):
    code = obtain_code(user.email)

    with django_assert_num_queries(6):
        post_verification(code, user.email)
