from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from backups.models import BackupSnapshot
from backups.tasks import delete_snapshot_file


@receiver(post_delete, sender=BackupSnapshot)
def schedule_file_deletion(instance: BackupSnapshot, **kwargs: Any) -> None:
    """Runs for eviction and for the cascade of an account deletion.

    With `robust`, an unavailable broker does not fail the request: the file becomes an orphan.
    """
    transaction.on_commit(lambda: delete_snapshot_file.delay(instance.file_name), robust=True)
