"""Creates and deletes accounts."""

from django.contrib.auth.hashers import make_password
from django.db import transaction

from accounts.locks import lock_user
from accounts.models import SignInChallenge, User
from common.errors import ApiError, ErrorCode


def get_or_create_account(email: str) -> User:
    """Call it only for a verified `email`, because its error reveals that the account exists."""
    user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
    if not user.is_active:
        raise ApiError(403, ErrorCode.ACCOUNT_DEACTIVATED, "This account has been deactivated.")
    return user


@transaction.atomic
def delete_account(user: User) -> None:
    """Foreign keys delete the sessions and snapshots, and anonymize pins and contributions."""
    lock_user(user)
    SignInChallenge.objects.filter(email=user.email).delete()
    user.delete()
