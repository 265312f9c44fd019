from datetime import timedelta
from unittest import mock

import kombu.exceptions
import pytest
from django.db import transaction
from django.utils import timezone

from accounts.tests.factories import UserFactory
from backups.files import write_snapshot_file
from backups.models import BackupSnapshot
from backups.tasks import delete_orphaned_files, delete_snapshot_file
from backups.tests.factories import create_snapshot

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def run_sweep_after(time_machine):
    def run_sweep(minutes):
        time_machine.move_to(timezone.now() + timedelta(minutes=minutes))
        delete_orphaned_files()

    return run_sweep


def test_deleting_a_user_deletes_only_its_rows_and_files(user, list_stored_files):
    create_snapshot(user, "first")
    create_snapshot(user, "second")
    other_snapshot = create_snapshot(UserFactory())

    user.delete()

    assert BackupSnapshot.objects.get() == other_snapshot
    assert list_stored_files() == {other_snapshot.file_name}


def test_rolled_back_deletion_keeps_the_file(user, list_stored_files):
    snapshot = create_snapshot(user)

    with transaction.atomic():
        user.delete()
        transaction.set_rollback(True)

    assert list_stored_files() == {snapshot.file_name}


def test_deletion_task_retries_after_a_storage_error():
    with mock.patch("backups.tasks.default_storage") as storage:
        storage.delete.side_effect = [OSError, OSError, None]

        delete_snapshot_file.delay("snapshot.json")

    assert storage.delete.call_args_list == [mock.call("snapshot.json")] * 3


def test_sweep_deletes_a_file_whose_task_was_not_queued(user, list_stored_files, run_sweep_after):
    snapshot = create_snapshot(user)
    broker_error = kombu.exceptions.OperationalError
    with mock.patch.object(delete_snapshot_file, "delay", side_effect=broker_error):
        user.delete()
    assert list_stored_files() == {snapshot.file_name}

    run_sweep_after(minutes=61)

    assert list_stored_files() == set()


def test_sweep_keeps_exactly_the_referenced_files_across_batches(
    user, list_stored_files, run_sweep_after, monkeypatch
):
    monkeypatch.setattr("backups.tasks.QUERY_BATCH_SIZE", 2)
    expected_names = {create_snapshot(user, str(index)).file_name for index in range(4)}
    for _ in range(3):
        write_snapshot_file(b"{}")

    run_sweep_after(minutes=61)

    assert list_stored_files() == expected_names


def test_sweep_keeps_the_file_of_an_upload_in_progress(list_stored_files, run_sweep_after):
    file_name = write_snapshot_file(b"{}")

    run_sweep_after(minutes=59)

    assert list_stored_files() == {file_name}


def test_sweep_keeps_unrelated_files(snapshot_directory, list_stored_files, run_sweep_after):
    snapshot_directory.mkdir()
    (snapshot_directory / "config.json").touch()

    run_sweep_after(minutes=61)

    assert list_stored_files() == {"config.json"}


def test_sweep_succeeds_before_the_first_upload():
    assert delete_orphaned_files.delay().successful()


def test_sweep_is_scheduled(settings):
    task_names = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert delete_orphaned_files.name in task_names
