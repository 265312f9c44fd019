from django.db.models import Model
from django.http import HttpRequest


class NoAddOrDeleteMixin:
    """For records that only the API creates and deletes, because it enforces their rules."""

    def has_add_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False
