from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from accounts.authentication import get_request_session, get_request_user
from accounts.challenges import consume_code, send_code
from accounts.lifecycle import delete_account, get_or_create_account
from accounts.serializers import (
    CodeRequestSerializer,
    CodeVerificationSerializer,
    SessionCredentialsSerializer,
)
from accounts.sessions import renew_session, start_session
from accounts.sign_in_limits import CodeRequestThrottle
from common.openapi import RETRY_AFTER_HEADER, describe_errors
from common.serializers import validate_body


class SignInViewSet(ViewSet):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(
        operation_id="requestSignInCode",
        request=CodeRequestSerializer,
        parameters=[RETRY_AFTER_HEADER],
        responses={202: None, **describe_errors(400, 413, 415, 429, 503)},
    )
    @action(["post"], detail=False, url_path="request", throttle_classes=[CodeRequestThrottle])
    def request_code(self, request: Request) -> Response:
        """Emails a sign-in code. The response does not reveal whether an account exists."""
        send_code(validate_body(CodeRequestSerializer, request)["email"])
        return Response(status=status.HTTP_202_ACCEPTED)

    @extend_schema(
        operation_id="verifySignInCode",
        request=CodeVerificationSerializer,
        parameters=[RETRY_AFTER_HEADER],
        responses={
            200: SessionCredentialsSerializer,
            **describe_errors(400, 403, 413, 415, 429, 503),
        },
    )
    @action(["post"], detail=False, url_path="verify")
    def verify_code(self, request: Request) -> Response:
        """Exchanges a sign-in code for a token, creating the account on first use."""
        body = validate_body(CodeVerificationSerializer, request)
        consume_code(body["email"], body["code"])
        user = get_or_create_account(body["email"])
        credentials = {"token": start_session(user), "uid": user.id}
        return Response(SessionCredentialsSerializer(credentials).data)


class SessionViewSet(ViewSet):
    @extend_schema(
        operation_id="refreshSession",
        request=None,
        responses={200: SessionCredentialsSerializer, **describe_errors(401, 503)},
    )
    @action(["post"], detail=False, url_path="refresh")
    def refresh_token(self, request: Request) -> Response:
        """Issues a new token for the same session. The presented token stays valid."""
        session = get_request_session(request)
        credentials = {"token": renew_session(session), "uid": session.user_id}
        return Response(SessionCredentialsSerializer(credentials).data)

    @extend_schema(
        operation_id="signOut", request=None, responses={204: None, **describe_errors(401, 503)}
    )
    @action(["post"], detail=False, url_path="sign-out")
    def sign_out(self, request: Request) -> Response:
        """Revokes every token of this session. Other phones stay signed in."""
        get_request_session(request).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountViewSet(ViewSet):
    @extend_schema(operation_id="deleteAccount", responses={204: None, **describe_errors(401, 503)})
    def destroy(self, request: Request) -> Response:
        """Deletes the account and its snapshots. Its pins remain, anonymized."""
        delete_account(get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
