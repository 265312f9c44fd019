"""Snapshot files in Django's default storage."""

import re
import secrets

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

FILE_NAME_PATTERN = re.compile(r"[0-9a-f]{64}\.json")


def write_snapshot_file(content: bytes) -> str:
    """Stores `content` and returns its unguessable file name."""
    return default_storage.save(f"{secrets.token_hex(32)}.json", ContentFile(content))


def read_snapshot_file(file_name: str) -> bytes:
    with default_storage.open(file_name) as file:
        return bytes(file.read())


def list_snapshot_files() -> list[str]:
    """Lists only names that `write_snapshot_file` generates, in case the storage holds others."""
    try:
        _, file_names = default_storage.listdir("")
    except FileNotFoundError:
        return []
    return [name for name in file_names if FILE_NAME_PATTERN.fullmatch(name)]
