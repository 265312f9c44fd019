import factory

from accounts.tests.factories import UserFactory
from addresses.tests.factories import AddressFactory
from community.models import CommunityPin


class CommunityPinFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CommunityPin

    address = factory.SubFactory(AddressFactory, has_community_pin=True)
    lat = 39.956412345678901
    lon = -82.99712345678901
    label = "Side door"
    created_by = factory.SubFactory(UserFactory)
