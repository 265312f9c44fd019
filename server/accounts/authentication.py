from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTStatelessUserAuthentication

from accounts.models import Session, User
from accounts.sessions import SESSION_ID_CLAIM


class SessionTokenAuthentication(BaseAuthentication):
    """Accepts a valid token whose session still exists, loading session and user in one query."""

    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        credentials = JWTStatelessUserAuthentication().authenticate(request)
        if credentials is None:
            return None
        _, token = credentials
        try:
            session = Session.objects.select_related("user").get(
                id=token.get(SESSION_ID_CLAIM), user__is_active=True
            )
        except Session.DoesNotExist:
            raise AuthenticationFailed from None
        return session.user, session


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "accounts.authentication.SessionTokenAuthentication"
    name = "sessionToken"


def get_request_user(request: Request) -> User:
    """Narrows `request.user` in a view that requires authentication."""
    return cast(User, request.user)


def get_request_session(request: Request) -> Session:
    """Narrows `request.auth` in a view that requires authentication."""
    return cast(Session, request.auth)
