from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils.cache import patch_cache_control

RequestHandler = Callable[[HttpRequest], HttpResponse]


def forbid_caching(get_response: RequestHandler) -> RequestHandler:
    """A phone's HTTP cache would otherwise store queries, tokens and notes, and reuse old pins."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        patch_cache_control(response, no_store=True)
        return response

    return handle_request
