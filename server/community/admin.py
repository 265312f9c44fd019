from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html

from common.admin import ActionOnlyAdmin
from community.models import CommunityPin, Contribution
from community.pins import hide_pin, reactivate_pin


class ContributionInline(admin.TabularInline[Contribution, CommunityPin]):
    model = Contribution
    fields = readonly_fields = ("kind", "user", "created_at")
    ordering = ("created_at",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Contribution]:
        return super().get_queryset(request).select_related("user")


@admin.register(CommunityPin)
class CommunityPinAdmin(ActionOnlyAdmin[CommunityPin]):
    list_display = (
        "address",
        "label",
        "status",
        "confirmations",
        "get_author_email",
        "created_at",
        "render_history_link",
    )
    list_filter = ("status",)
    list_select_related = ("address", "created_by")
    search_fields = ("address__address_line", "address__city", "label", "created_by__email")
    search_help_text = "Street address, city, label or author's email address"
    show_full_result_count = False
    ordering = ("-created_at",)
    fields = readonly_fields = (
        "address",
        "label",
        "lat",
        "lon",
        "status",
        "confirmations",
        "created_by",
        "created_at",
        "updated_at",
        "render_history_link",
    )
    inlines = (ContributionInline,)
    actions = ("hide_selected_pins", "reactivate_selected_pin")

    @admin.display(description="Author")
    def get_author_email(self, pin: CommunityPin) -> str:
        return pin.created_by.email if pin.created_by else "Deleted account"

    @admin.display(description="Pin history")
    def render_history_link(self, pin: CommunityPin) -> str:
        url = reverse("admin:community_communitypin_changelist", query={"address": pin.address_id})
        return format_html('<a href="{}">All pins at this address</a>', url)

    @admin.action(description="Hide selected pins", permissions=["change"])
    def hide_selected_pins(self, request: HttpRequest, pins: QuerySet[CommunityPin]) -> None:
        for pin in pins:
            hide_pin(pin)
            self.log_change(request, pin, "Hidden.")
        self.message_user(request, f"Hid {len(pins)} pin(s).")

    @admin.action(description="Reactivate selected pin", permissions=["change"])
    def reactivate_selected_pin(self, request: HttpRequest, pins: QuerySet[CommunityPin]) -> None:
        if pins.count() != 1:
            self.message_user(request, "Select exactly one pin to reactivate.", messages.ERROR)
            return
        pin = pins.get()
        reactivate_pin(pin)
        self.log_change(request, pin, "Reactivated.")
        self.message_user(request, f"The selected pin is now the active pin at {pin.address}.")
