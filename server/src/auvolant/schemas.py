"""Base classes and field types shared by every request and response schema."""

from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

DEFAULT_PHONE_REGION = "FR"
OVERSEAS_PHONE_REGIONS = ("RE", "GP", "MQ", "GF")
_LOCAL_NUMBER_TYPES = (phonenumbers.PhoneNumberType.FIXED_LINE, phonenumbers.PhoneNumberType.MOBILE)


def reject_nul_character(value: str) -> str:
    if "\x00" in value:
        raise PydanticCustomError("invalid_character", "Value contains a NUL character")
    return value


def _parse_phone(value: str) -> phonenumbers.PhoneNumber:
    # Overseas departments dial ten digits like the mainland, but have country codes of their own.
    for region in OVERSEAS_PHONE_REGIONS:
        number = phonenumbers.parse(value, region)
        if phonenumbers.number_type(number) in _LOCAL_NUMBER_TYPES:
            return number
    return phonenumbers.parse(value, DEFAULT_PHONE_REGION)


def normalize_phone(value: str) -> str:
    """Return the E.164 form of `value`, read as a French number unless it has a country code."""
    invalid_phone_error = PydanticCustomError("invalid_phone", "Value is not a valid phone number")
    try:
        number = _parse_phone(value)
    except phonenumbers.NumberParseException as error:
        raise invalid_phone_error from error
    if not phonenumbers.is_valid_number(number):
        raise invalid_phone_error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class ApiModel(BaseModel):
    """A schema whose JSON field names are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """A request body. Strings are trimmed, and NUL, which PostgreSQL cannot store, is rejected."""

    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False, from_attributes=False)

    @field_validator("*")
    @classmethod
    def validate_string_field(cls, value: object) -> object:
        return reject_nul_character(value) if isinstance(value, str) else value


Phone = Annotated[str, Field(min_length=1, max_length=30), AfterValidator(normalize_phone)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
QueryText = Annotated[str, Field(max_length=200), AfterValidator(reject_nul_character)]
