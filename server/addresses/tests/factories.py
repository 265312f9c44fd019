import factory

from addresses.matches import AddressMatch
from addresses.models import Address
from addresses.storage import build_address


class AddressMatchFactory(factory.Factory):
    class Meta:
        model = AddressMatch

    house_number = "100"
    street = "E MAIN ST"
    city = "COLUMBUS"
    state_code = "OH"
    postcode = "43215"
    lat = 39.9563
    lon = -82.9969


def _build_keyed_address(address):
    house_number, street = address.address_line.split(" ", 1)
    return build_address(
        AddressMatchFactory(
            house_number=house_number,
            street=street,
            city=address.city,
            state_code=address.state_code,
            postcode=address.postcode,
        )
    )


class AddressFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Address

    class Params:
        keyed_address = factory.LazyAttribute(_build_keyed_address)

    address_line = factory.Sequence(lambda index: f"{100 + index} E Main St")
    city = "Columbus"
    state_code = "OH"
    postcode = "43215"
    lat = 39.9563
    lon = -82.9969
    provider_ref = factory.SelfAttribute("keyed_address.provider_ref")
    normalized_key = factory.SelfAttribute("keyed_address.normalized_key")
    completion_key = factory.SelfAttribute("keyed_address.completion_key")
