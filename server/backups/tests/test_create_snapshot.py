import json
import stat
from datetime import UTC, datetime
from unittest import mock

import pytest
from django.db import OperationalError

from backups.models import BackupSnapshot
from backups.tests.factories import build_payload, build_upload_body, create_snapshot

MAX_BODY_SIZE_BYTES = 32 * 1024 * 1024


def encode_body_of_size(size_bytes):
    overhead_bytes = len(json.dumps(build_upload_body(build_payload(""))))
    return json.dumps(build_upload_body(build_payload("x" * (size_bytes - overhead_bytes))))


def test_returns_a_summary_with_the_server_time(authenticated_client, time_machine):
    time_machine.move_to(datetime.now(UTC), tick=False)

    response = authenticated_client.post("/snapshots", build_upload_body())

    assert response.status_code == 201
    assert response.json() == {
        "id": str(BackupSnapshot.objects.get().id),
        "createdAt": datetime.now(UTC).isoformat().replace("+00:00", "Z"),
        "placeCount": 1,
        "schemaVersion": 1,
        "installationId": "phone-1",
    }


def test_requires_a_token(api_client):
    assert api_client.post("/snapshots", build_upload_body()).status_code == 401


def test_stores_the_payload_in_a_private_file(authenticated_client, snapshot_directory):
    authenticated_client.post("/snapshots", build_upload_body())

    (path,) = snapshot_directory.iterdir()
    assert json.loads(path.read_bytes()) == build_payload()
    assert stat.S_IMODE(path.stat().st_mode) == 0o600


def test_file_name_does_not_derive_from_account_or_content(user, list_stored_files):
    for note_text in ("first", "second", "first"):
        create_snapshot(user, note_text)

    assert len(list_stored_files()) == 3


def test_flushes_the_file_and_its_directory(user):
    with mock.patch("os.fsync") as fsync:
        create_snapshot(user)

    assert fsync.call_count == 2


@pytest.mark.parametrize(
    "fields",
    [
        {"notes": [None, 7, "text", {"text": "x" * 5000}]},
        {"entrances": [{"lat": 1000}]},
        {"places": [], "entrances": [], "notes": []},
        {"schemaVersion": 2, "routes": []},
        {"places": [{}] * 20_000},
    ],
    ids=["odd notes", "odd entrance", "empty", "later app release", "20,000 places"],
)
def test_accepts_any_records(authenticated_client, fields):
    response = authenticated_client.post("/snapshots", build_upload_body(build_payload(**fields)))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("schemaVersion", 0),
        ("schemaVersion", "1"),
        ("schemaVersion", True),
        ("schemaVersion", 1.5),
        ("schemaVersion", 2**31),
        ("places", None),
        ("entrances", {}),
        ("notes", "text"),
    ],
)
def test_rejects_an_invalid_payload_field(authenticated_client, field_name, value):
    body = build_upload_body(build_payload(**{field_name: value}))

    response = authenticated_client.post("/snapshots", body)

    assert response.status_code == 400
    assert response.json()["message"].startswith(f"payload.{field_name}: ")
    assert not BackupSnapshot.objects.exists()


@pytest.mark.parametrize("installation_id", ["", "x" * 65, "a\0b", 7, None])
def test_rejects_an_invalid_installation_id(authenticated_client, installation_id):
    body = build_upload_body(installation_id=installation_id)

    assert authenticated_client.post("/snapshots", body).status_code == 400


def test_rejects_more_than_20000_places(authenticated_client):
    body = build_upload_body(build_payload(places=[{}] * 20_001))

    response = authenticated_client.post("/snapshots", body)

    assert response.status_code == 413
    assert response.json() == {
        "code": "too_many_places",
        "message": "A backup holds at most 20,000 places; this one has 20,001.",
    }


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(MAX_BODY_SIZE_BYTES, 201), (MAX_BODY_SIZE_BYTES + 1, 413)]
)
def test_limits_the_body_to_32_mib(authenticated_client, size_bytes, expected_status):
    body = encode_body_of_size(size_bytes)

    response = authenticated_client.post("/snapshots", body, content_type="application/json")

    assert response.status_code == expected_status


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("target", "error"),
    [("os.fsync", OSError), ("backups.models.BackupSnapshot.save", OperationalError)],
    ids=["file", "row"],
)
def test_failed_write_is_not_acknowledged_and_evicts_nothing(
    authenticated_client, user, list_stored_files, target, error
):
    snapshots = {create_snapshot(user, str(index)) for index in range(5)}

    with mock.patch(target, side_effect=error):
        response = authenticated_client.post("/snapshots", build_upload_body())

    assert response.status_code == 503
    assert response.json()["code"] == "service_unavailable"
    assert set(BackupSnapshot.objects.all()) == snapshots
    assert {snapshot.file_name for snapshot in snapshots} <= list_stored_files()
