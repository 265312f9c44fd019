from typing import TypeVar

from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest

ModelType = TypeVar("ModelType", bound=Model)


class NoAddOrDeleteMixin:
    """For records that only the API creates and deletes, because it enforces their rules."""

    def has_add_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False


class ActionOnlyAdmin(NoAddOrDeleteMixin, admin.ModelAdmin[ModelType]):
    """Records change only through list actions, because a form would write without their locks."""

    def has_change_permission(self, request: HttpRequest, obj: ModelType | None = None) -> bool:
        return obj is None and super().has_change_permission(request)
