import uuid
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        user = self.model(email=self.normalize_email(email), is_staff=True, is_superuser=True)
        user.set_password(password)
        user.save()
        return user


class User(AbstractBaseUser, PermissionsMixin):
    """An account. Only operators have a usable password, for the admin site."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    is_active = models.BooleanField("active", default=True)
    is_staff = models.BooleanField("operator", default=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=models.Q(email=Lower("email")), name="user_email_is_lowercase"
            ),
        )

    def __str__(self) -> str:
        # The admin's change log stores this text, and it outlives the account.
        return f"Account {self.id}"


class Session(models.Model):
    """One sign-in on one phone. A token is valid only while its session row exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Session {self.id}"


class SignInChallenge(models.Model):
    """The current sign-in code of an email address, with the history that its limits need.

    It does not reference `User`, so known and unknown email addresses are treated alike.
    """

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64, blank=True)
    code_attempt_count = models.PositiveSmallIntegerField(default=0)
    send_times = ArrayField(models.DateTimeField(), default=list)
    failure_times = ArrayField(models.DateTimeField(), default=list)
    updated_at = models.DateTimeField(auto_now=True, db_index=True)

    def __str__(self) -> str:
        return f"Sign-in challenge {self.pk}"
