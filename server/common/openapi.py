from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse
from rest_framework import serializers

from common.errors import ErrorCode
from common.serializers import StrictSerializer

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


def forbid_unknown_properties(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    """A postprocessing hook that documents the behavior of each StrictSerializer."""
    for name, schema in result["components"].get("schemas", {}).items():
        component = generator.registry[name, "schemas"]
        if isinstance(component.object, StrictSerializer):
            schema["additionalProperties"] = False
    return result
