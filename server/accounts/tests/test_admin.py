import pytest
from django.contrib.admin.models import LogEntry

from accounts.models import User
from accounts.sessions import start_session
from common.tests.admin_actions import post_admin_action

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("admin_site")]

LIST_URL = "/admin/accounts/user/"


def test_operator_logs_in_with_email_and_password(client):
    User.objects.create_superuser("Operator@example.com", "long-password")

    client.post("/admin/login/", {"username": "OPERATOR@example.com", "password": "long-password"})

    assert client.get(LIST_URL).status_code == 200


def test_ordinary_account_is_redirected_to_the_login_page(client, user):
    client.force_login(user)

    assert client.get(LIST_URL).url.startswith("/admin/login/")


def test_admin_serves_its_static_files(client):
    assert client.head("/static/admin/css/base.css").status_code == 200


def test_account_page_omits_the_password_hash(admin_client, admin_user):
    page = admin_client.get(f"{LIST_URL}{admin_user.id}/change/").text

    assert admin_user.email in page
    assert admin_user.password not in page


def test_deactivation_signs_the_account_out(admin_client, user):
    start_session(user)

    post_admin_action(admin_client, LIST_URL, "deactivate_accounts", user)

    user.refresh_from_db()
    assert not user.is_active
    assert not user.sessions.exists()


def test_reactivation_does_not_restore_sessions(admin_client, user):
    start_session(user)

    post_admin_action(admin_client, LIST_URL, "deactivate_accounts", user)

    post_admin_action(admin_client, LIST_URL, "reactivate_accounts", user)

    user.refresh_from_db()
    assert user.is_active
    assert not user.sessions.exists()


def test_operator_cannot_deactivate_their_own_account(admin_client, admin_user):
    response = post_admin_action(admin_client, LIST_URL, "deactivate_accounts", admin_user)

    assert "You cannot deactivate your own account." in response.text
    assert User.objects.get().is_active


def test_change_log_omits_the_email_address(admin_client, user):
    post_admin_action(admin_client, LIST_URL, "deactivate_accounts", user)

    assert user.email not in str(LogEntry.objects.values().get())
