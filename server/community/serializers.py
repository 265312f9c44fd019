from typing import Any

from rest_framework import serializers

from common.serializers import StrictCharField, StrictSerializer
from community.models import MAX_LABEL_LENGTH, CommunityPin

MAX_PLACE_KEY_LENGTH = 300


class CoordinateField(serializers.FloatField):
    """Rejects the strings and booleans that FloatField converts, "NaN" among them."""

    def to_internal_value(self, data: Any) -> float:
        if isinstance(data, str | bool):
            self.fail("invalid")
        return super().to_internal_value(data)


class NullWhenBlankField(serializers.CharField):
    def to_representation(self, value: str) -> Any:
        return value or None


class PinQuerySerializer(serializers.Serializer[Any]):
    placeKey = serializers.CharField(
        source="place_key", min_length=1, max_length=MAX_PLACE_KEY_LENGTH
    )


class ContributionRequestSerializer(StrictSerializer):
    placeKey = StrictCharField(source="place_key", min_length=1, max_length=MAX_PLACE_KEY_LENGTH)
    lat = CoordinateField(min_value=-90, max_value=90)
    lon = CoordinateField(min_value=-180, max_value=180)
    # The metaclass removes declared fields from the class, so `Field.label` is not overridden.
    label = StrictCharField(  # type: ignore[assignment]
        max_length=MAX_LABEL_LENGTH, required=False, allow_null=True, allow_blank=True
    )
    targetPinId = serializers.UUIDField(source="target_pin_id", required=False, allow_null=True)

    def validate_label(self, label: str | None) -> str:
        return " ".join((label or "").split())


class CommunityPinSerializer(serializers.Serializer[CommunityPin]):
    id = serializers.UUIDField()
    placeKey = serializers.CharField(source="address_id")
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    label = NullWhenBlankField(allow_null=True)  # type: ignore[assignment]
    confirmations = serializers.IntegerField()
    updatedAt = serializers.DateTimeField(source="updated_at")


class PinResponseSerializer(serializers.Serializer[Any]):
    pin = CommunityPinSerializer(allow_null=True)
