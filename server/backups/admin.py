from django.contrib import admin
from django.http import HttpRequest

from backups.models import BackupSnapshot
from common.admin import NoAddOrDeleteMixin


@admin.register(BackupSnapshot)
class BackupSnapshotAdmin(NoAddOrDeleteMixin, admin.ModelAdmin[BackupSnapshot]):
    """Shows summaries only: no payload, and no file name that would lead to one."""

    fields = ("user", "created_at", "place_count", "size_bytes", "schema_version")
    list_display = fields
    list_select_related = ("user",)
    search_fields = ("user__email",)

    def has_change_permission(
        self, request: HttpRequest, obj: BackupSnapshot | None = None
    ) -> bool:
        return False
