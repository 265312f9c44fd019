"""Storing, renewing, evicting and reading the snapshots of an account."""

import hashlib
import json
import logging
from datetime import datetime, timedelta
from typing import Any

from django.core.files.storage import default_storage
from django.db import transaction
from django.http import Http404
from django.utils import timezone

from accounts.locks import lock_user
from accounts.models import User
from backups.files import read_snapshot_file, write_snapshot_file
from backups.models import BackupSnapshot
from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

MAX_SNAPSHOT_COUNT = 5


def store_snapshot(user: User, installation_id: str, payload: dict[str, Any]) -> BackupSnapshot:
    """Adds a snapshot, or renews the newest one if it has the same content.

    The file is written before its row is committed. After a failure between the two, only
    `delete_orphaned_files` removes it, because a commit that raised may still have succeeded.
    """
    content = _encode_payload(payload)
    content_sha256 = hashlib.sha256(content).hexdigest()
    try:
        with transaction.atomic():
            lock_user(user)
            existing_snapshots = list(user.snapshots.all())
            newest = existing_snapshots[0] if existing_snapshots else None
            created_at = _get_next_creation_time(newest)

            if newest and _has_stored_content(newest, content_sha256):
                newest.created_at = created_at
                newest.installation_id = installation_id
                newest.save(update_fields=("created_at", "installation_id"))
                return newest

            snapshot = user.snapshots.create(
                installation_id=installation_id,
                created_at=created_at,
                place_count=len(payload["places"]),
                schema_version=payload["schemaVersion"],
                file_name=write_snapshot_file(content),
                size_bytes=len(content),
                content_sha256=content_sha256,
            )
            for evicted_snapshot in existing_snapshots[MAX_SNAPSHOT_COUNT - 1 :]:
                evicted_snapshot.delete()
            return snapshot
    except OSError as error:
        raise _report_storage_failure(error) from error


def read_payload_json(snapshot: BackupSnapshot) -> bytes:
    try:
        return read_snapshot_file(snapshot.file_name)
    except OSError as error:
        was_evicted = not BackupSnapshot.objects.filter(id=snapshot.id).exists()
        if was_evicted:
            raise Http404 from error
        raise _report_storage_failure(error) from error


def _encode_payload(payload: dict[str, Any]) -> bytes:
    text = json.dumps(payload, ensure_ascii=False, separators=(",", ":"))
    # UTF-8 cannot encode a lone surrogate; "backslashreplace" writes it as its JSON escape.
    return text.encode("utf-8", "backslashreplace")


def _get_next_creation_time(newest: BackupSnapshot | None) -> datetime:
    """Stays after `newest` even if the clock went back, because eviction follows this order."""
    now = timezone.now()
    return max(now, newest.created_at + timedelta(milliseconds=1)) if newest else now


def _has_stored_content(snapshot: BackupSnapshot, content_sha256: str) -> bool:
    return snapshot.content_sha256 == content_sha256 and default_storage.exists(snapshot.file_name)


def _report_storage_failure(error: OSError) -> ApiError:
    logger.error("Snapshot storage failed: %s, errno %s", type(error).__name__, error.errno)
    message = "Backups are temporarily unavailable. Try again later."
    return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message)
