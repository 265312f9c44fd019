from typing import Any

from rest_framework import serializers

from addresses.states import STATE_NAMES

MAX_QUERY_LENGTH = 200


class SearchParametersSerializer(serializers.Serializer[Any]):
    state = serializers.ChoiceField(sorted(STATE_NAMES), help_text="The only state to search.")
    q = serializers.CharField(
        max_length=MAX_QUERY_LENGTH, allow_blank=True, help_text="The address as typed or pasted."
    )


class SearchResultSerializer(serializers.Serializer[Any]):
    providerRef = serializers.CharField(source="address.provider_ref")
    addressLine = serializers.CharField(source="address_line")
    city = serializers.CharField()
    stateCode = serializers.CharField(source="address.state_code")
    postcode = serializers.CharField(source="address.postcode")
    lat = serializers.FloatField(source="address.lat")
    lon = serializers.FloatField(source="address.lon")
    isExactMatch = serializers.BooleanField(
        source="is_exact_match", help_text="False when the street or city differs from the query."
    )
    hasCommunityPin = serializers.BooleanField(source="address.has_community_pin")


class SearchResponseSerializer(serializers.Serializer[Any]):
    results = SearchResultSerializer(many=True)
    ignoredText = serializers.CharField(
        source="ignored_text",
        allow_null=True,
        help_text="A typed state or ZIP that conflicts with `state`, as typed.",
    )
    unitNumber = serializers.CharField(
        source="unit_number",
        allow_null=True,
        help_text='The typed unit with its designator, such as "Apt 4B" or "#12".',
    )
    isQueryIncomplete = serializers.BooleanField(
        source="is_query_incomplete",
        help_text="There are no results, and the query lacks a house number or a whole street.",
    )
    isTruncated = serializers.BooleanField(
        source="is_truncated",
        help_text="The provider capped its matches. A city or ZIP narrows the search.",
    )
