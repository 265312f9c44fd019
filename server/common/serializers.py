from collections.abc import Mapping
from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ParseError
from rest_framework.request import Request


class StrictSerializer(serializers.Serializer[Any]):
    """A request body. An unknown field is an error."""

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, Mapping):
            unknown_names = [name for name in data if name not in self.fields]
            if unknown_names:
                raise serializers.ValidationError(dict.fromkeys(unknown_names, "Unknown field."))
        return super().to_internal_value(data)


class StrictCharField(serializers.CharField):
    """Rejects JSON numbers, which CharField converts to strings."""

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


def validate_body(serializer_class: type[StrictSerializer], request: Request) -> dict[str, Any]:
    # Without Content-Length, DRF treats a chunked body as empty.
    if "Content-Length" not in request.headers:
        raise ParseError("The request needs a JSON body and a Content-Length header.")
    return validate_data(serializer_class, request.data)


def validate_data(
    serializer_class: type[serializers.Serializer[Any]], data: object
) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
