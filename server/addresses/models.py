from django.db import models


class Address(models.Model):
    """A building that the provider matched. It has no link to who searched for it, or when."""

    # Apps store this value, so it never changes. It starts as the first `normalized_key`.
    provider_ref = models.TextField(unique=True, db_collation="C")
    normalized_key = models.TextField(db_collation="C")
    segment_key = models.TextField(blank=True, db_collation="C")
    # The C collation lets one index serve both a prefix filter and its ordering.
    completion_key = models.TextField(db_collation="C")

    address_line = models.TextField()
    city = models.TextField()
    state_code = models.CharField(max_length=2)
    postcode = models.CharField(max_length=5)
    lat = models.FloatField()
    lon = models.FloatField()

    # Maintained by the community app. A column, unlike a join, allows the partial index below.
    has_community_pin = models.BooleanField(default=False)

    class Meta:
        verbose_name_plural = "addresses"
        indexes = (
            models.Index(name="address_normalized_key", fields=["normalized_key"]),
            models.Index(name="address_segment_key", fields=["segment_key"]),
            models.Index(
                name="address_pinned_completion",
                fields=["state_code", "completion_key"],
                condition=models.Q(has_community_pin=True),
            ),
        )

    def __str__(self) -> str:
        return f"{self.address_line}, {self.city}, {self.state_code} {self.postcode}"
