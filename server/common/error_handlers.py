"""Renders every failure, inside or outside a view, as `{code, message}`."""

import logging
from collections.abc import Iterator
from itertools import islice
from typing import Any

import kombu.exceptions
import redis
from django import db
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.settings import api_settings

from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

DATABASE_ERRORS = (db.OperationalError, db.InterfaceError)
REDIS_ERRORS = (redis.RedisError, kombu.exceptions.OperationalError)
MAX_REPORTED_FIELD_ERRORS = 5

ERROR_CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    if isinstance(exception, DATABASE_ERRORS):
        _discard_broken_connections()
    error = _convert_exception(exception)
    return None if error is None else _render_error(error)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(ApiError(400, ErrorCode.INVALID_REQUEST, "The request is malformed."))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(ApiError(404, ErrorCode.NOT_FOUND, "No route matches the request path."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _render_error(ApiError(500, ErrorCode.INTERNAL_ERROR, "Something went wrong."))


def _render_error(error: ApiError) -> JsonResponse:
    body = {"code": error.code, "message": error.message}
    return JsonResponse(body, status=error.status_code, headers=error.headers)


def _convert_exception(exception: Exception) -> ApiError | None:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, DATABASE_ERRORS + REDIS_ERRORS):
        service_name = "PostgreSQL" if isinstance(exception, DATABASE_ERRORS) else "Redis"
        logger.error("%s is unavailable: %s", service_name, type(exception).__name__)
        message = "Doormark is temporarily unavailable. Try again in a moment."
        return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message)
    if isinstance(exception, exceptions.NotAuthenticated | exceptions.AuthenticationFailed):
        error = ApiError(401, ErrorCode.NOT_AUTHENTICATED, "Sign in to continue.")
        error.headers["WWW-Authenticate"] = "Bearer"
        return error
    if isinstance(exception, Http404):
        exception = exceptions.NotFound()
    if isinstance(exception, exceptions.APIException):
        code = ERROR_CODES_BY_STATUS.get(exception.status_code, ErrorCode.INVALID_REQUEST)
        messages = islice(_flatten_messages(exception.detail), MAX_REPORTED_FIELD_ERRORS)
        return ApiError(exception.status_code, code, " ".join(messages))
    return None


def _flatten_messages(detail: object, path: tuple[str, ...] = ()) -> Iterator[str]:
    if isinstance(detail, dict):
        for name, child in detail.items():
            is_field = name != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_messages(child, (*path, str(name)) if is_field else path)
    elif isinstance(detail, list):
        for child in detail:
            yield from _flatten_messages(child, path)
    else:
        yield f"{'.'.join(path)}: {detail}" if path else str(detail)


def _discard_broken_connections() -> None:
    """After a PostgreSQL restart, each idle connection would otherwise fail one more request.

    CONN_HEALTH_CHECKS would add a round trip to every request instead.
    """
    if pool := getattr(db.connection, "pool", None):
        pool.check()
