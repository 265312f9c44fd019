import re

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from accounts.authentication import get_request_user
from common.openapi import RETRY_AFTER_HEADER, describe_errors
from common.serializers import validate_body
from community.contributions import ContributionRequest, submit_contribution
from community.models import MAX_IDEMPOTENCY_KEY_LENGTH
from community.pins import get_active_pin
from community.serializers import (
    ContributionRequestSerializer,
    PinQuerySerializer,
    PinResponseSerializer,
)

IDEMPOTENCY_KEY_PATTERN = f"^[ -~]{{0,{MAX_IDEMPOTENCY_KEY_LENGTH}}}$"
IDEMPOTENCY_KEY_HEADER = OpenApiParameter(
    "Idempotency-Key",
    location=OpenApiParameter.HEADER,
    pattern=IDEMPOTENCY_KEY_PATTERN,
    description="Repeating an accepted key returns the current pin and changes nothing.",
)


class PinViewSet(ViewSet):
    authentication_classes = ()
    permission_classes = ()

    # Shared by all requests, because building a serializer deep-copies each of its fields.
    # `run_validation` and `to_representation` keep no per-request state.
    query_serializer = PinQuerySerializer()
    response_serializer = PinResponseSerializer()

    @extend_schema(
        operation_id="getPin",
        parameters=[PinQuerySerializer],
        responses={200: PinResponseSerializer, **describe_errors(400, 503)},
    )
    def retrieve(self, request: Request) -> Response:
        """Returns the active community pin of an address, or null."""
        place_key = self.query_serializer.run_validation(request.query_params)["place_key"]
        pin = get_active_pin(place_key)
        return Response(self.response_serializer.to_representation({"pin": pin}))


class ContributionViewSet(ViewSet):
    @extend_schema(
        operation_id="createContribution",
        request=ContributionRequestSerializer,
        parameters=[IDEMPOTENCY_KEY_HEADER, RETRY_AFTER_HEADER],
        responses={
            200: PinResponseSerializer,
            **describe_errors(400, 401, 409, 413, 415, 429, 503),
        },
    )
    def create(self, request: Request) -> Response:
        """Creates a pin or, with `targetPinId`, confirms or corrects the active one."""
        contribution = ContributionRequest(**validate_body(ContributionRequestSerializer, request))
        pin = submit_contribution(
            get_request_user(request), contribution, _get_idempotency_key(request)
        )
        return Response(PinResponseSerializer({"pin": pin}).data)


def _get_idempotency_key(request: Request) -> str:
    key = request.headers.get(IDEMPOTENCY_KEY_HEADER.name, "")
    if not re.fullmatch(IDEMPOTENCY_KEY_PATTERN, key):
        message = f"Expected at most {MAX_IDEMPOTENCY_KEY_LENGTH} printable ASCII characters."
        raise ValidationError({IDEMPOTENCY_KEY_HEADER.name: message})
    return key
