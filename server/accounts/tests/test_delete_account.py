from functools import partial

import pytest

from accounts.models import Session, SignInChallenge, User
from accounts.tests.factories import create_authenticated_client
from accounts.tests.sign_in_requests import obtain_code, post_verification
from addresses.tests.factories import AddressFactory
from common.tests.concurrency import run_concurrently
from common.tests.responses import count_statuses
from community.models import CommunityPin, Contribution
from community.tests.contribution_requests import post_confirmation, post_new_pin
from community.tests.factories import CommunityPinFactory


def test_deletion_removes_the_user_sessions_and_codes(user, authenticated_client):
    create_authenticated_client(user)
    obtain_code(user.email)

    response = authenticated_client.delete("/account")

    assert response.status_code == 204
    assert [model.objects.count() for model in (User, Session, SignInChallenge)] == [0, 0, 0]


def test_deletion_revokes_the_tokens_of_other_phones(user, authenticated_client):
    other_client = create_authenticated_client(user)

    authenticated_client.delete("/account")

    assert other_client.post("/auth/refresh").status_code == 401


def test_deletion_keeps_other_accounts(authenticated_client):
    other_client = create_authenticated_client()

    authenticated_client.delete("/account")

    assert other_client.post("/auth/refresh").status_code == 200


def test_deletion_anonymizes_pins(authenticated_client):
    post_new_pin(authenticated_client, AddressFactory())

    authenticated_client.delete("/account")

    assert CommunityPin.objects.values_list("status", "created_by").get() == ("active", None)


def test_deletion_anonymizes_confirmations_and_keeps_their_count(authenticated_client):
    post_confirmation(authenticated_client, CommunityPinFactory())

    authenticated_client.delete("/account")

    assert Contribution.objects.values_list("user", "pin__confirmations").get() == (None, 1)


def test_signing_in_after_deletion_creates_another_account(user, authenticated_client):
    authenticated_client.delete("/account")

    response = post_verification(obtain_code(user.email), user.email)

    assert response.json()["uid"] != str(user.id)


def test_deletion_requires_a_token(api_client):
    assert api_client.delete("/account").status_code == 401


@pytest.mark.django_db(transaction=True)
def test_contributions_concurrent_with_deletion_are_anonymized_or_refused(user):
    contributions = [
        partial(post_new_pin, create_authenticated_client(user), address)
        for address in AddressFactory.create_batch(8)
    ]
    deletion = partial(create_authenticated_client(user).delete, "/account")

    statuses = count_statuses(run_concurrently([*contributions, deletion]))

    assert (statuses[204], statuses[200] + statuses[401]) == (1, 8)
    assert CommunityPin.objects.filter(created_by=None).count() == statuses[200]


@pytest.mark.parametrize("pin_count", [1, 5])
def test_deletion_has_a_fixed_query_count(
    authenticated_client, django_assert_num_queries, pin_count
):
    for address in AddressFactory.create_batch(pin_count):
        post_new_pin(authenticated_client, address)

    with django_assert_num_queries(13):
        authenticated_client.delete("/account")
