import math

import pytest
from django.db import IntegrityError

from community.tests.factories import CommunityPinFactory

pytestmark = pytest.mark.django_db


def test_database_refuses_a_second_active_pin(pin):
    with pytest.raises(IntegrityError, match="one_active_pin_per_address"):
        CommunityPinFactory(address=pin.address)


@pytest.mark.parametrize("position", [{"lat": math.nan}, {"lat": 91}, {"lon": -math.inf}])
def test_database_refuses_invalid_coordinates(position):
    with pytest.raises(IntegrityError, match="pin_coordinates_in_range"):
        CommunityPinFactory(**position)
