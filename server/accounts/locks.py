from rest_framework.exceptions import NotAuthenticated

from accounts.models import User


def lock_user(user: User) -> None:
    """Serializes the writes of one account until the current transaction ends.

    Raises NotAuthenticated if `user` was deleted or deactivated after authentication.
    """
    if not User.objects.select_for_update(no_key=True).filter(id=user.id, is_active=True).exists():
        raise NotAuthenticated
