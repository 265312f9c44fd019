from django.contrib import admin, messages
from django.contrib.auth.models import Group
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest

from accounts.models import Session, User
from common.admin import ActionOnlyAdmin

admin.site.unregister(Group)


@admin.register(User)
class UserAdmin(ActionOnlyAdmin[User]):
    list_display = ("email", "is_active", "is_staff", "created_at")
    list_filter = ("is_active", "is_staff")
    search_fields = ("email",)
    ordering = ("email",)
    fields = readonly_fields = ("id", "email", "is_active", "is_staff", "created_at")
    actions = ("deactivate_accounts", "reactivate_accounts")

    @admin.action(description="Deactivate selected accounts", permissions=["change"])
    def deactivate_accounts(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        if request.user in queryset:
            self.message_user(request, "You cannot deactivate your own account.", messages.ERROR)
            return
        with transaction.atomic():
            Session.objects.filter(user__in=queryset).delete()
            self._set_active(request, queryset, is_active=False)

    @admin.action(description="Reactivate selected accounts", permissions=["change"])
    def reactivate_accounts(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        self._set_active(request, queryset, is_active=True)

    def _set_active(self, request: HttpRequest, users: QuerySet[User], *, is_active: bool) -> None:
        change = "Reactivated" if is_active else "Deactivated"
        for user in users:
            User.objects.filter(id=user.id).update(is_active=is_active)
            self.log_change(request, user, f"{change}.")
        self.message_user(request, f"{change} {len(users)} account(s).")
