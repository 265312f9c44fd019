from typing import Any

from drf_spectacular.extensions import OpenApiSerializerExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction, OpenApiParameter, OpenApiResponse
from rest_framework import serializers

from common.errors import ErrorCode

ERROR_DESCRIPTIONS = {
    400: "The request is invalid.",
    401: "The token is missing, expired or revoked.",
    403: "The account is deactivated.",
    404: "The resource does not exist.",
    409: "The request conflicts with the current state.",
    413: "The request body is too large.",
    415: "The request body is not application/json.",
    429: "A rate limit is exceeded.",
    503: "A service that this route depends on is unavailable.",
}

RETRY_AFTER_HEADER = OpenApiParameter(
    "Retry-After",
    int,
    OpenApiParameter.HEADER,
    description="Seconds until the limit admits another request.",
    response=[429],
)


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField()


def describe_errors(*status_codes: int) -> dict[int, OpenApiResponse]:
    """Builds the error entries of `extend_schema(responses=...)`."""
    return {
        status_code: OpenApiResponse(ApiErrorSerializer, ERROR_DESCRIPTIONS[status_code])
        for status_code in status_codes
    }


class StrictSerializerExtension(OpenApiSerializerExtension):
    target_class = "common.serializers.StrictSerializer"
    match_subclasses = True

    def map_serializer(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        return {**super().map_serializer(auto_schema, direction), "additionalProperties": False}
