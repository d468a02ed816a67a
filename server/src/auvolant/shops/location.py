"""Where a shop is: its door, its time zone and its stopping point."""

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.errors import InvalidFieldError
from auvolant.geocoding.positions import Position, compute_distance_meters
from auvolant.geocoding.search import geocode_address
from auvolant.shops.models import DEFAULT_TIME_ZONE, Shop

MAX_PICKUP_DISTANCE_METERS = 500

_TIME_ZONE_CENTRES = {
    DEFAULT_TIME_ZONE: Position(46.6, 2.5),
    "America/Guadeloupe": Position(16.2, -61.6),
    "America/Martinique": Position(14.6, -61.0),
    "America/Cayenne": Position(4.9, -52.3),
    "Indian/Reunion": Position(-21.1, 55.5),
    "Indian/Mayotte": Position(-12.8, 45.2),
}


async def resolve_position(
    session: AsyncSession, address: str, lat: float | None, lng: float | None
) -> Position:
    """Return the pin that the user placed, or else the position of `address`."""
    if lat is not None and lng is not None:
        return Position(lat, lng)
    match = await geocode_address(session, address)
    if match is None:
        raise InvalidFieldError(
            "address",
            "address_not_found",
            "address matches no single known place; check its postcode and town",
        )
    return Position(match.lat, match.lng)


def move_shop(shop: Shop, position: Position) -> None:
    """Set the door's position. A stopping point that is then too far away returns to the door."""
    shop.lat, shop.lng = position.lat, position.lng
    shop.time_zone = min(
        _TIME_ZONE_CENTRES,
        key=lambda zone: compute_distance_meters(position, _TIME_ZONE_CENTRES[zone]),
    )
    if not _is_near_door(shop, shop.pickup_lat, shop.pickup_lng):
        shop.pickup_lat = shop.pickup_lng = None


def move_stopping_point(shop: Shop, lat: float | None, lng: float | None) -> None:
    if not _is_near_door(shop, lat, lng):
        raise InvalidFieldError(
            "pickupLat",
            "pickup_too_far",
            f"The stopping point is more than {MAX_PICKUP_DISTANCE_METERS} m from the shop",
        )
    shop.pickup_lat, shop.pickup_lng = lat, lng


def _is_near_door(shop: Shop, lat: float | None, lng: float | None) -> bool:
    if lat is None or lng is None:
        return True
    distance = compute_distance_meters(Position(shop.lat, shop.lng), Position(lat, lng))
    return distance <= MAX_PICKUP_DISTANCE_METERS
