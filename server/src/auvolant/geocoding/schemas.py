from enum import StrEnum

from auvolant.schemas import ApiModel


class MatchPrecision(StrEnum):
    """What a position points at.

    houseNumber: the address. street: the nearest known number, or the middle of the street.
    town: the centre of the town or district. postcode: another town with the same postcode.
    """

    HOUSE_NUMBER = "houseNumber"
    STREET = "street"
    TOWN = "town"
    POSTCODE = "postcode"


class AddressMatch(ApiModel):
    label: str
    lat: float
    lng: float
    match_precision: MatchPrecision


class AddressListResponse(ApiModel):
    items: list[AddressMatch]
