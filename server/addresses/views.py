import logging

from drf_spectacular.utils import extend_schema
from limits import RateLimitItemPerMinute
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from addresses.census import ProviderUnavailableError
from addresses.search import search_addresses
from addresses.serializers import SearchParametersSerializer, SearchResponseSerializer
from common.errors import ApiError, ErrorCode
from common.openapi import RETRY_AFTER_HEADER, describe_errors
from common.rate_limits import ClientIpThrottle
from common.serializers import validate_data

logger = logging.getLogger(__name__)


class SearchThrottle(ClientIpThrottle):
    scope = "search"
    # Mobile carriers put many phones behind one IP address.
    limit = RateLimitItemPerMinute(600)


class SearchViewSet(ViewSet):
    # Authentication would hold a pooled database connection during the provider requests.
    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (SearchThrottle,)

    @extend_schema(
        operation_id="searchAddresses",
        parameters=[SearchParametersSerializer, RETRY_AFTER_HEADER],
        responses={200: SearchResponseSerializer, **describe_errors(400, 429, 503)},
    )
    def search(self, request: Request) -> Response:
        """Finds addresses in `state`, whichever state the query names."""
        parameters = validate_data(SearchParametersSerializer, request.query_params)
        try:
            response = search_addresses(parameters["q"], parameters["state"])
        except ProviderUnavailableError as error:
            logger.warning("Census Geocoder is unavailable: %s", str(error))
            message = "Address search is temporarily unavailable. Try again in a moment."
            raise ApiError(503, ErrorCode.PROVIDER_UNAVAILABLE, message) from error
        return Response(SearchResponseSerializer(response).data)
