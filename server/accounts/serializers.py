from typing import Any

from django.core.validators import RegexValidator
from rest_framework import serializers

from accounts.models import User
from accounts.sign_in_limits import CODE_LENGTH
from common.serializers import StrictCharField, StrictSerializer

MAX_EMAIL_LENGTH = 254


class NormalizedEmailField(serializers.EmailField):
    """Maps the spellings of one address to one value, so they share an account and its limits."""

    def to_internal_value(self, data: Any) -> str:
        email = User.objects.normalize_email(super().to_internal_value(data))
        local_part, _, domain = email.rpartition("@")
        if local_part.startswith('"'):
            # A quoted local part can hold control characters that a mail header cannot.
            self.fail("invalid")
        try:
            return (local_part.encode("ascii") + b"@" + domain.encode("idna")).decode()
        except UnicodeError:
            self.fail("invalid")


class CodeRequestSerializer(StrictSerializer):
    email = NormalizedEmailField(max_length=MAX_EMAIL_LENGTH)


class CodeVerificationSerializer(CodeRequestSerializer):
    code = StrictCharField(
        validators=[RegexValidator(f"^[0-9]{{{CODE_LENGTH}}}$", f"Enter {CODE_LENGTH} digits.")]
    )


class SessionCredentialsSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    uid = serializers.UUIDField()
