"""Sessions and their tokens."""

from django.utils import timezone
from rest_framework.exceptions import NotAuthenticated
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Session, User

SESSION_ID_CLAIM = "sid"


def start_session(user: User) -> str:
    """Creates a session and returns its token."""
    session = Session.objects.create(user=user, expires_at=timezone.now() + AccessToken.lifetime)
    return _issue_token(session)


def renew_session(session: Session) -> str:
    """Returns a new token. Earlier ones stay valid, so a lost response signs nobody out."""
    expires_at = timezone.now() + AccessToken.lifetime
    if not Session.objects.filter(id=session.id).update(expires_at=expires_at):
        raise NotAuthenticated
    return _issue_token(session)


def _issue_token(session: Session) -> str:
    token = AccessToken.for_user(session.user)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)
