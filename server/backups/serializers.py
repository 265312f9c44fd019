from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.errors import ApiError, ErrorCode
from common.serializers import StrictCharField, StrictSerializer

MAX_PLACE_COUNT = 20_000
MAX_SCHEMA_VERSION = 2**31 - 1


class StrictIntegerField(serializers.IntegerField):
    """Rejects strings, which IntegerField converts to numbers."""

    def to_internal_value(self, data: Any) -> int:
        if isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


@extend_schema_field({"type": "array", "items": {}})
class OpaqueListField(serializers.ListField):
    """An array whose items are not validated, so that one odd record cannot block a backup."""

    def run_child_validation(self, data: list[Any]) -> list[Any]:
        return data


class BackupPayloadSerializer(serializers.Serializer[Any]):
    """The user's private records. Only the app interprets them; other fields are stored too."""

    schemaVersion = StrictIntegerField(min_value=1, max_value=MAX_SCHEMA_VERSION)
    places = OpaqueListField(help_text=f"At most {MAX_PLACE_COUNT} items.")
    entrances = OpaqueListField()
    notes = OpaqueListField()

    def validate_places(self, places: list[Any]) -> list[Any]:
        if len(places) > MAX_PLACE_COUNT:
            message = (
                f"A backup holds at most {MAX_PLACE_COUNT:,} places; this one has {len(places):,}."
            )
            raise ApiError(413, ErrorCode.TOO_MANY_PLACES, message)
        return places

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        validated_fields = super().to_internal_value(data)
        return {**data, **validated_fields}


class SnapshotUploadSerializer(StrictSerializer):
    installationId = StrictCharField(max_length=64, trim_whitespace=False)
    payload = BackupPayloadSerializer()


class SnapshotSummarySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    createdAt = serializers.DateTimeField(source="created_at")
    placeCount = serializers.IntegerField(source="place_count")
    schemaVersion = serializers.IntegerField(source="schema_version")
    installationId = serializers.CharField(source="installation_id")


class SnapshotSerializer(SnapshotSummarySerializer):
    payload = BackupPayloadSerializer()
