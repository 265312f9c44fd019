import smtplib
from datetime import timedelta
from functools import partial
from unittest import mock

import kombu.exceptions
import pytest
from django.core import mail

from accounts.models import SignInChallenge, User
from accounts.tasks import send_sign_in_email
from accounts.tests.factories import UserFactory
from accounts.tests.sign_in_requests import EMAIL, obtain_code, post_code_request, post_verification
from common.tests.concurrency import run_concurrently
from common.tests.responses import count_statuses, get_error

pytestmark = pytest.mark.django_db


def test_request_emails_a_six_digit_code():
    code = obtain_code()

    [message] = mail.outbox
    assert (message.to, message.subject) == ([EMAIL], f"{code} is your Doormark sign-in code")


def test_code_keeps_its_leading_zeros():
    with mock.patch("secrets.randbelow", return_value=42):
        assert obtain_code() == "000042"


def test_request_creates_no_account():
    obtain_code()

    assert not User.objects.exists()


def test_stored_hash_depends_on_the_secret_key(settings):
    code = obtain_code()

    settings.SECRET_KEY = "another-secret-key"

    assert get_error(post_verification(code)) == (400, "incorrect_code")


@pytest.mark.parametrize("is_active", [True, False])
def test_response_is_the_same_for_known_and_unknown_addresses(is_active):
    known = post_code_request(UserFactory(is_active=is_active).email)
    unknown = post_code_request("unknown@example.com")

    assert (known.status_code, known.serialize()) == (unknown.status_code, unknown.serialize())


@pytest.mark.parametrize(
    "email",
    [
        "",
        "dana",
        "dana@",
        '"dana"@example.com',
        None,
        42,
        "dana\x00@example.com",
        "dana@example.com\nBcc: other@example.com",
        "dana@example.com, other@example.com",
        f"{'a' * 250}@example.com",
        f"dana@{'a' * 64}.com",
    ],
)
def test_invalid_email_is_rejected(email):
    assert get_error(post_code_request(email)) == (400, "invalid_request")
    assert mail.outbox == []


def test_invalid_token_is_ignored():
    assert post_code_request(headers={"Authorization": "Bearer invalid"}).status_code == 202


@pytest.mark.parametrize("email", [EMAIL, " Dana@Example.COM ", "dana@\uff45xample.com"])
def test_resend_within_60_seconds_is_limited(frozen_clock, email):
    obtain_code()
    frozen_clock.shift(59)

    response = post_code_request(email)

    assert get_error(response) == (429, "rate_limited")
    assert response["Retry-After"] == "1"


def test_sixth_send_waits_until_the_first_is_an_hour_old(frozen_clock):
    for _ in range(5):
        obtain_code()
        frozen_clock.shift(60)

    assert post_code_request()["Retry-After"] == str(55 * 60)
    frozen_clock.shift(timedelta(minutes=55))
    assert post_code_request().status_code == 202


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_for_one_address_send_one_code():
    responses = run_concurrently([post_code_request] * 10)

    assert count_statuses(responses) == {202: 1, 429: 9}
    assert len(mail.outbox) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_from_one_client_ip_send_20_codes():
    requests = [partial(post_code_request, f"driver{index}@example.com") for index in range(25)]

    assert count_statuses(run_concurrently(requests)) == {202: 20, 429: 5}


def test_broker_failure_returns_503_and_counts_no_send():
    broker_error = kombu.exceptions.OperationalError()
    with mock.patch.object(send_sign_in_email, "apply_async", side_effect=broker_error):
        response = post_code_request()

    assert get_error(response) == (503, "service_unavailable")
    assert not SignInChallenge.objects.exists()


def test_delivery_is_retried_until_smtp_accepts_it():
    outcomes = [ConnectionRefusedError(), smtplib.SMTPServerDisconnected(), 1]
    with mock.patch("accounts.tasks.send_mail", side_effect=outcomes) as send_mail:
        post_code_request()

    assert send_mail.call_count == 3


def test_delivery_to_an_unknown_mailbox_is_not_retried():
    refusal = smtplib.SMTPRecipientsRefused({EMAIL: (550, b"No such user")})
    with mock.patch("accounts.tasks.send_mail", side_effect=refusal) as send_mail:
        post_code_request()

    assert send_mail.call_count == 1


def test_smtp_failure_does_not_log_the_recipient(caplog):
    caplog.set_level("INFO")
    refusal = smtplib.SMTPRecipientsRefused({EMAIL: (450, b"Mailbox busy")})
    with mock.patch("accounts.tasks.send_mail", side_effect=[refusal, 1]):
        post_code_request()

    assert "SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text


def test_request_has_a_fixed_query_count(django_assert_num_queries):
    with django_assert_num_queries(7):
        post_code_request()
