from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from backups.files import list_snapshot_files
from backups.models import BackupSnapshot

# A newer file may belong to an upload whose row is not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)
QUERY_BATCH_SIZE = 1000


# Each storage backend raises its own exception types.
@shared_task(autoretry_for=(Exception,), retry_backoff=10, max_retries=8)
def delete_snapshot_file(file_name: str) -> None:
    default_storage.delete(file_name)


@shared_task
def delete_orphaned_files() -> None:
    """Deletes the files that an interrupted upload or a lost deletion task left without a row."""
    cutoff = timezone.now() - MIN_ORPHAN_AGE
    file_names = list_snapshot_files()
    for start_index in range(0, len(file_names), QUERY_BATCH_SIZE):
        batch = set(file_names[start_index : start_index + QUERY_BATCH_SIZE])
        snapshots = BackupSnapshot.objects.filter(file_name__in=batch)
        for file_name in batch.difference(snapshots.values_list("file_name", flat=True)):
            # `delete_snapshot_file` may have deleted it since the listing.
            with suppress(FileNotFoundError):
                if default_storage.get_modified_time(file_name) < cutoff:
                    default_storage.delete(file_name)
