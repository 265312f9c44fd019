from datetime import timedelta
from functools import partial
from operator import itemgetter

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory, create_authenticated_client
from backups.tests.factories import build_payload, build_upload_body, create_snapshot
from common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def upload_concurrently(user, note_texts):
    bodies = [build_upload_body(build_payload(note_text)) for note_text in note_texts]
    return run_concurrently(
        [partial(create_authenticated_client(user).post, "/snapshots", body) for body in bodies]
    )


def test_sixth_snapshot_evicts_the_oldest_row_and_file(user, list_stored_files):
    _, *expected_snapshots = [create_snapshot(user, str(index)) for index in range(6)]

    assert set(user.snapshots.all()) == set(expected_snapshots)
    assert list_stored_files() == {snapshot.file_name for snapshot in expected_snapshots}


def test_eviction_ignores_other_accounts(user):
    snapshot = create_snapshot(user)
    other_user = UserFactory()

    for index in range(6):
        create_snapshot(other_user, str(index))

    assert user.snapshots.get() == snapshot


def test_concurrent_uploads_leave_exactly_the_five_newest(user, list_stored_files):
    responses = upload_concurrently(user, [str(index) for index in range(12)])

    assert {response.status_code for response in responses} == {201}
    summaries = sorted((response.json() for response in responses), key=itemgetter("createdAt"))
    snapshots = user.snapshots.all()
    assert {str(snapshot.id) for snapshot in snapshots} == {
        summary["id"] for summary in summaries[-5:]
    }
    assert list_stored_files() == {snapshot.file_name for snapshot in snapshots}


def test_concurrent_identical_uploads_leave_one_snapshot(user, list_stored_files):
    responses = upload_concurrently(user, ["same"] * 6)

    assert {response.json()["id"] for response in responses} == {str(user.snapshots.get().id)}
    assert len(list_stored_files()) == 1


def test_upload_is_newest_after_the_clock_went_back(user, time_machine):
    create_snapshot(user, "first")
    time_machine.move_to(timezone.now() - timedelta(days=1))

    snapshot = create_snapshot(user, "second")

    assert user.snapshots.first() == snapshot


def test_same_content_renews_the_newest_snapshot(authenticated_client, user, list_stored_files):
    original = create_snapshot(user)

    response = authenticated_client.post("/snapshots", build_upload_body(installation_id="phone-2"))

    renewed = user.snapshots.get()
    assert response.json()["id"] == str(original.id)
    assert renewed.created_at > original.created_at
    assert renewed.installation_id == "phone-2"
    assert list_stored_files() == {original.file_name}


def test_content_of_an_older_snapshot_adds_another(user):
    for note_text in ("first", "second", "first"):
        create_snapshot(user, note_text)

    assert user.snapshots.count() == 3


def test_snapshot_with_a_missing_file_is_not_renewed(user, snapshot_directory, list_stored_files):
    (snapshot_directory / create_snapshot(user).file_name).unlink()

    snapshot = create_snapshot(user)

    assert list_stored_files() == {snapshot.file_name}
