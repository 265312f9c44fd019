import uuid

from django.conf import settings
from django.db import models


class BackupSnapshot(models.Model):
    """The summary of one stored `BackupPayload`, whose content is the file `file_name`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="snapshots"
    )
    installation_id = models.CharField(max_length=64)
    created_at = models.DateTimeField()
    place_count = models.PositiveIntegerField()
    schema_version = models.PositiveIntegerField()
    file_name = models.CharField(max_length=100, unique=True)
    size_bytes = models.PositiveIntegerField()
    content_sha256 = models.CharField(max_length=64)

    class Meta:
        ordering = ("-created_at",)

    def __str__(self) -> str:
        return f"Snapshot {self.id}"
