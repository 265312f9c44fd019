import html
import re

import pytest

from common.tests.admin_actions import post_admin_action
from community.models import PinStatus
from community.pins import get_active_pin
from community.tests.factories import CommunityPinFactory

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("admin_site")]

LIST_URL = "/admin/community/communitypin/"


def find_link_url(page, link_text):
    return html.unescape(re.search(rf'href="([^"]+)">{re.escape(link_text)}<', page).group(1))


def test_history_link_lists_every_pin_of_the_address(admin_client, pin):
    CommunityPinFactory(address=pin.address, status=PinStatus.HIDDEN, label="Old dock")
    CommunityPinFactory(label="Another address")
    pin_page = admin_client.get(f"{LIST_URL}{pin.id}/change/").text
    history_url = find_link_url(pin_page, "All pins at this address")

    history = admin_client.get(history_url).context["cl"].result_list

    assert [listed_pin.label for listed_pin in history] == ["Old dock", "Side door"]


def test_pin_page_lists_its_contributors(admin_client, user, pin):
    pin.contributions.create(user=user, kind="confirmation")

    assert user.email in admin_client.get(f"{LIST_URL}{pin.id}/change/").text


def test_author_link_lists_only_that_account(admin_client, pin):
    author_url = find_link_url(admin_client.get(LIST_URL).text, pin.created_by.email)

    assert list(admin_client.get(author_url).context["cl"].result_list) == [pin.created_by]


def test_distance_links_to_the_position_on_a_map(admin_client):
    CommunityPinFactory(address__lat=40, address__lon=-83, lat=40.001, lon=-83)

    map_url = find_link_url(admin_client.get(LIST_URL).text, "111 m")

    assert map_url.endswith("query=40.001000%2C-83.000000")


def test_search_finds_an_anonymized_pin_by_street(admin_client):
    CommunityPinFactory(address__address_line="7 Oak Ct", created_by=None)

    assert "Deleted account" in admin_client.get(LIST_URL, {"q": "oak ct"}).text


def test_label_is_escaped(admin_client):
    CommunityPinFactory(label="<b>Dock</b>")

    assert "&lt;b&gt;Dock&lt;/b&gt;" in admin_client.get(LIST_URL).text


def test_hiding_the_active_pin_unmarks_the_address(admin_client, pin):
    post_admin_action(admin_client, LIST_URL, "hide_selected_pins", pin)

    pin.refresh_from_db()
    assert (pin.status, pin.address.has_community_pin) == (PinStatus.HIDDEN, False)


def test_hiding_an_earlier_pin_keeps_the_active_one(admin_client, pin):
    earlier_pin = CommunityPinFactory(address=pin.address, status=PinStatus.HIDDEN)

    post_admin_action(admin_client, LIST_URL, "hide_selected_pins", earlier_pin)

    pin.refresh_from_db()
    assert (pin.status, pin.address.has_community_pin) == (PinStatus.ACTIVE, True)


def test_reactivation_replaces_the_active_pin_and_keeps_confirmations(admin_client, pin):
    earlier_pin = CommunityPinFactory(address=pin.address, status=PinStatus.HIDDEN, confirmations=4)

    post_admin_action(admin_client, LIST_URL, "reactivate_selected_pin", earlier_pin)

    active_pin = get_active_pin(pin.address_id)
    assert (active_pin, active_pin.confirmations) == (earlier_pin, 4)


def test_reactivation_marks_the_address(admin_client, address):
    hidden_pin = CommunityPinFactory(address=address, status=PinStatus.HIDDEN)

    post_admin_action(admin_client, LIST_URL, "reactivate_selected_pin", hidden_pin)

    address.refresh_from_db()
    assert address.has_community_pin


def test_reactivation_requires_exactly_one_pin(admin_client, address):
    pins = CommunityPinFactory.create_batch(2, address=address, status=PinStatus.HIDDEN)

    response = post_admin_action(admin_client, LIST_URL, "reactivate_selected_pin", *pins)

    assert "Select exactly one pin" in response.text
    assert get_active_pin(address.provider_ref) is None


@pytest.mark.parametrize("page", ["change", "delete"])
def test_pin_cannot_be_edited_or_deleted(admin_client, pin, page):
    assert admin_client.post(f"{LIST_URL}{pin.id}/{page}/", {"post": "yes"}).status_code == 403
