import math
from dataclasses import dataclass

METERS_PER_DEGREE = 111_200


@dataclass(frozen=True, slots=True)
class Position:
    lat: float
    lng: float


def compute_distance_meters(first: Position, second: Position) -> float:
    """A flat approximation, which is exact enough to rank distances or to measure a street."""
    longitude_scale = math.cos(math.radians(first.lat))
    degrees = math.hypot(first.lat - second.lat, (first.lng - second.lng) * longitude_scale)
    return degrees * METERS_PER_DEGREE
