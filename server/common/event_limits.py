from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta


@dataclass(frozen=True)
class EventLimit:
    """At most `max_count` events in any `window`, for events whose times are stored in PostgreSQL.

    Unlike a limit in Redis, it counts only committed events and survives a cache flush. It is
    exact when the caller holds a row lock. `event_times` is always in ascending order.
    """

    max_count: int
    window: timedelta

    def get_wait_seconds(self, event_times: Sequence[datetime], now: datetime) -> float:
        """Returns the time until another event is admitted, or 0 if one is admitted at `now`."""
        if len(event_times) < self.max_count:
            return 0
        return max(0, (event_times[-self.max_count] + self.window - now).total_seconds())

    def append_event(self, event_times: Sequence[datetime], now: datetime) -> list[datetime]:
        """Returns `event_times` with `now` added, keeping only those that the limit needs."""
        return [*event_times, now][-self.max_count :]
