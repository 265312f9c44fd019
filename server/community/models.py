import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from addresses.models import Address

MAX_LABEL_LENGTH = 60
MAX_IDEMPOTENCY_KEY_LENGTH = 128


class PinStatus(models.TextChoices):
    ACTIVE = "active"
    HIDDEN = "hidden"


class ContributionKind(models.TextChoices):
    NEW = "new"
    CORRECTION = "correction"
    CONFIRMATION = "confirmation"


class CommunityPin(models.Model):
    """A public entrance. Its position and label never change: a correction is another row."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # `address_id` is the placeKey itself, so reading a pin needs no join.
    address = models.ForeignKey(
        Address,
        on_delete=models.PROTECT,
        to_field="provider_ref",
        db_column="place_key",
        related_name="community_pins",
    )
    lat = models.FloatField()
    lon = models.FloatField()
    label = models.CharField(max_length=MAX_LABEL_LENGTH, blank=True)
    confirmations = models.PositiveIntegerField(default=0)
    status = models.CharField(max_length=16, choices=PinStatus, default=PinStatus.ACTIVE)
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="one_active_pin_per_address",
                fields=["address"],
                condition=models.Q(status=PinStatus.ACTIVE),
            ),
            # PostgreSQL orders NaN above every number, so this excludes it too.
            models.CheckConstraint(
                name="pin_coordinates_in_range",
                condition=models.Q(lat__range=(-90, 90), lon__range=(-180, 180)),
            ),
        )

    def __str__(self) -> str:
        return f"Pin {self.id}"


class Contribution(models.Model):
    """An accepted request that created, corrected or confirmed `pin`."""

    pin = models.ForeignKey(CommunityPin, on_delete=models.CASCADE, related_name="contributions")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        null=True,
        on_delete=models.SET_NULL,
        related_name="contributions",
        db_index=False,
    )
    kind = models.CharField(max_length=16, choices=ContributionKind)
    idempotency_key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (models.Index(name="contribution_user_created", fields=["user", "created_at"]),)
        constraints = (
            models.UniqueConstraint(
                name="one_contribution_per_idempotency_key",
                fields=["user", "idempotency_key"],
                condition=~models.Q(idempotency_key=""),
            ),
            # An account either authors a pin or confirms it once.
            models.UniqueConstraint(
                name="one_contribution_per_pin_and_user", fields=["pin", "user"]
            ),
        )

    def __str__(self) -> str:
        return f"Contribution {self.pk}"
