from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html
from django.utils.http import urlencode

from accounts.models import User
from common.admin import ActionOnlyAdmin
from community.distance import calculate_distance_meters
from community.models import CommunityPin, Contribution
from community.pins import hide_pin, reactivate_pin

MAP_URL = "https://www.google.com/maps/search/"


def _render_link(url: str, text: str) -> str:
    return format_html('<a href="{}">{}</a>', url, text)


def _render_account_link(user: User | None) -> str:
    """Links to the list of users, because an account's own page has no actions."""
    if user is None:
        return "Deleted account"
    url = reverse("admin:accounts_user_changelist", query={"id": user.id})
    return _render_link(url, user.email)


class ContributionInline(admin.TabularInline[Contribution, CommunityPin]):
    model = Contribution
    fields = readonly_fields = ("kind", "render_user_link", "created_at")
    ordering = ("created_at",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Contribution]:
        return super().get_queryset(request).select_related("user")

    @admin.display(description="Account")
    def render_user_link(self, contribution: Contribution) -> str:
        return _render_account_link(contribution.user)


@admin.register(CommunityPin)
class CommunityPinAdmin(ActionOnlyAdmin[CommunityPin]):
    list_display = (
        "address",
        "label",
        "render_map_link",
        "status",
        "confirmations",
        "render_history_link",
        "render_author_link",
        "created_at",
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
        "render_map_link",
        "status",
        "confirmations",
        "render_author_link",
        "created_at",
        "updated_at",
        "render_history_link",
    )
    inlines = (ContributionInline,)
    actions = ("hide_selected_pins", "reactivate_selected_pin")

    @admin.display(description="Author")
    def render_author_link(self, pin: CommunityPin) -> str:
        return _render_account_link(pin.created_by)

    @admin.display(description="From address")
    def render_map_link(self, pin: CommunityPin) -> str:
        query = urlencode({"api": "1", "query": f"{pin.lat:.6f},{pin.lon:.6f}"})
        distance_meters = calculate_distance_meters(pin.address, pin)
        return _render_link(f"{MAP_URL}?{query}", f"{distance_meters:.0f} m")

    @admin.display(description="Pin history")
    def render_history_link(self, pin: CommunityPin) -> str:
        url = reverse("admin:community_communitypin_changelist", query={"address": pin.address_id})
        return _render_link(url, "All pins at this address")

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
