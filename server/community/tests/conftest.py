import pytest

from addresses.tests.factories import AddressFactory
from community.tests.factories import CommunityPinFactory


@pytest.fixture
def address(db):
    """An address without a pin."""
    return AddressFactory()


@pytest.fixture
def pin(db):
    return CommunityPinFactory()
