from math import asin, cos, radians, sin, sqrt
from typing import Protocol

EARTH_RADIUS_METERS = 6_371_009


class Coordinates(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lon(self) -> float: ...


def calculate_distance_meters(start: Coordinates, end: Coordinates) -> float:
    """Returns the great-circle distance, by the haversine formula."""
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lon - start.lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * asin(sqrt(min(1, haversine)))
