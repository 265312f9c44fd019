import os

from service_stack.processes import wait_until


def test_worker_deletes_the_files_of_a_deleted_account(stack, direct_client):
    initial_paths = set(stack.snapshot_directory.glob("*"))
    direct_client.upload_snapshot().raise_for_status()
    (path,) = set(stack.snapshot_directory.glob("*")) - initial_paths

    direct_client.delete("/account").raise_for_status()

    assert wait_until(lambda: not path.exists())


def test_worker_deletes_orphaned_files(stack, direct_client):
    direct_client.upload_snapshot("referenced").raise_for_status()
    orphan_path = stack.snapshot_directory / f"{'0' * 64}.json"
    orphan_path.touch()
    os.utime(orphan_path, (0, 0))

    stack.run_python("-m", "celery", "-A", "config", "call", "backups.tasks.delete_orphaned_files")

    assert wait_until(lambda: not orphan_path.exists())
    assert direct_client.download_note_texts() == ["referenced"]


def test_scheduler_keeps_its_schedule_in_the_state_directory(stack):
    stack.start_celery("scheduler")

    assert wait_until(lambda: any(stack.directory.glob("celerybeat-schedule*")))
