from dataclasses import replace

import pytest

from addresses.models import Address
from addresses.storage import store_matches
from addresses.tests.factories import AddressMatchFactory
from common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

MATCH = AddressMatchFactory(street="MT VERNON AVE", segment_id="1", segment_side="L")


def store_variant(**changes):
    return store_matches([replace(MATCH, **changes)])[0].provider_ref


@pytest.mark.parametrize(
    "changes",
    [
        {"postcode": "43299"},
        {"street": "STATE RTE 3"},
        {"segment_id": "2", "lat": 39.957},
        {"segment_id": "2", "city": "BEXLEY"},
        {"segment_id": "2", "street": "Mount Vernon Avenue"},
    ],
)
def test_provider_ref_survives_a_change_at_the_provider(changes):
    assert store_variant() == store_variant(**changes) == "OH:43215:100:MOUNTVERNONAVENUE"


def test_provider_ref_survives_a_zip_change_and_then_a_segment_change():
    provider_ref = store_variant()
    store_variant(postcode="43299")

    assert store_variant(postcode="43299", segment_id="2") == provider_ref


@pytest.mark.parametrize(
    "changes",
    [
        {"house_number": "102"},
        {"segment_id": "2", "postcode": "43299"},
        {"segment_id": "2", "street": "W MT VERNON AVE"},
    ],
)
def test_another_building_has_another_provider_ref(changes):
    assert store_variant() != store_variant(**changes)


def test_row_follows_the_providers_zip_and_coordinates():
    store_variant()
    store_variant(postcode="43299", lat=39.957)

    assert list(Address.objects.values_list("postcode", "lat")) == [("43299", 39.957)]


@pytest.mark.django_db(transaction=True)
def test_concurrent_searches_store_one_row():
    provider_refs = run_concurrently([store_variant] * 8)

    assert set(provider_refs) == {Address.objects.get().provider_ref}
