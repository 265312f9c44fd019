from django.contrib import admin

from backups.models import BackupSnapshot
from common.admin import ActionOnlyAdmin


@admin.register(BackupSnapshot)
class BackupSnapshotAdmin(ActionOnlyAdmin[BackupSnapshot]):
    """Shows summaries only: no payload, and no file name that would lead to one."""

    fields = ("user", "created_at", "place_count", "size_bytes", "schema_version")
    list_display = fields
    list_select_related = ("user",)
    search_fields = ("user__email",)
