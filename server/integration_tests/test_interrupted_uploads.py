import json
from concurrent.futures import ThreadPoolExecutor

import httpx
import psycopg
import pytest

from backups.tests.factories import build_upload_body
from service_stack.processes import wait_until

ACKNOWLEDGED_NOTE_TEXTS = list("edcba")


@pytest.fixture(autouse=True)
def upload_five_snapshots(direct_client):
    for note_text in reversed(ACKNOWLEDGED_NOTE_TEXTS):
        direct_client.upload_snapshot(note_text).raise_for_status()


@pytest.fixture
def kill_and_restart_server(api_processes):
    def kill_and_restart():
        api_processes[0].kill()
        api_processes[0].start()

    return kill_and_restart


def test_kill_during_the_transfer_changes_no_snapshot(direct_client, kill_and_restart_server):
    body = json.dumps(build_upload_body()).encode()
    headers = {"Content-Type": "application/json", "Content-Length": str(len(body))}

    def generate_chunks():
        yield body[:-1]
        kill_and_restart_server()
        yield body[-1:]

    with pytest.raises(httpx.TransportError):
        direct_client.post("/snapshots", content=generate_chunks(), headers=headers)

    assert direct_client.download_note_texts() == ACKNOWLEDGED_NOTE_TEXTS


def test_kill_between_file_and_row_changes_no_snapshot(
    stack, direct_client, kill_and_restart_server
):
    initial_paths = set(stack.snapshot_directory.iterdir())

    with (
        ThreadPoolExecutor() as executor,
        psycopg.connect(stack.environment["DATABASE_URL"]) as connection,
    ):
        # Blocks the INSERT that follows the file write.
        connection.execute("LOCK TABLE backups_backupsnapshot IN SHARE MODE")
        upload = executor.submit(direct_client.upload_snapshot)
        wait_until(lambda: set(stack.snapshot_directory.iterdir()) - initial_paths)
        kill_and_restart_server()

    assert isinstance(upload.exception(), httpx.TransportError)
    assert direct_client.download_note_texts() == ACKNOWLEDGED_NOTE_TEXTS
    assert direct_client.upload_snapshot().status_code == 201


def test_kill_after_the_acknowledgement_keeps_the_snapshot(direct_client, kill_and_restart_server):
    direct_client.upload_snapshot("f").raise_for_status()

    kill_and_restart_server()

    assert direct_client.download_note_texts() == list("fedcb")
