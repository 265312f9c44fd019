from datetime import timedelta

import pytest

from accounts.models import Session, SignInChallenge
from accounts.sessions import start_session
from accounts.tasks import delete_expired_credentials
from accounts.tests.sign_in_requests import obtain_code

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_cleanup_deletes_only_expired_sessions(user, frozen_clock, age_days, expected_count):
    start_session(user)
    frozen_clock.shift(timedelta(days=age_days))

    delete_expired_credentials()

    assert Session.objects.count() == expected_count


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_cleanup_keeps_a_challenge_while_limits_need_it(frozen_clock, age_hours, expected_count):
    obtain_code()
    frozen_clock.shift(timedelta(hours=age_hours))

    delete_expired_credentials()

    assert SignInChallenge.objects.count() == expected_count


def test_cleanup_is_scheduled(settings):
    task_names = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert delete_expired_credentials.name in task_names
