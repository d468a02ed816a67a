"""Reads prices as people and tills write them, without floating-point arithmetic."""

import re
from collections.abc import Iterable

_CURRENCY_PATTERN = re.compile(r"^(€|eur)|(€|eur|euros?)?(ttc)?$")
_PRICE_PATTERN = re.compile(
    r"""
    (?P<euros>
        [0-9]{0,9}
        # "1.234,50" and "1,234.50": the thousands separator differs from the decimal mark.
        | [0-9]{1,3} (?:\.[0-9]{3})+ (?=,) | [0-9]{1,3} (?:,[0-9]{3})+ (?=\.)
    )
    (?: [.,€] (?P<fraction>[0-9]{1,9}) )?
    """,
    re.VERBOSE,
)
_THREE_DECIMAL_PATTERN = re.compile(r"[0-9]+[.,][0-9]{3}")
_THOUSANDS_PATTERN = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
_DIGIT_GROUP_SPACE_PATTERN = re.compile(r"(?<=[0-9])[\s'’](?=[0-9]{3}(?![0-9]))")
_CURRENCY_SPACE_PATTERN = re.compile(r"(?<![0-9])\s+|\s+(?![0-9])")


class AmbiguousPriceError(ValueError):
    """The separator of a value such as "1,234" may be a decimal mark or a thousands separator."""


def _extract_number(text: str) -> str:
    compact_text = _CURRENCY_SPACE_PATTERN.sub("", _DIGIT_GROUP_SPACE_PATTERN.sub("", text))
    return _CURRENCY_PATTERN.sub("", compact_text.lower())


def is_price(text: str) -> bool:
    number = _extract_number(text)
    return bool(number and _PRICE_PATTERN.fullmatch(number))


def has_three_decimals(column_values: Iterable[str]) -> bool:
    """Whether a column pads its prices to three decimals, so that "3.000" in it is 3 euros."""
    numbers = [_extract_number(value) for value in column_values if value]
    padded_count = sum(bool(_THREE_DECIMAL_PATTERN.fullmatch(number)) for number in numbers)
    return padded_count > 1 and padded_count > len(numbers) / 2


def parse_price_cents(text: str, *, is_three_decimal_column: bool = False) -> int:
    number = _extract_number(text)
    match = _PRICE_PATTERN.fullmatch(number)
    if not number or not match:
        raise ValueError(f"{text!r} is not a price")
    if not is_three_decimal_column and _THOUSANDS_PATTERN.fullmatch(number):
        raise AmbiguousPriceError(f"{text!r} has an ambiguous separator")
    fraction = (match["fraction"] or "").rstrip("0")
    if len(fraction) > 2:
        raise ValueError(f"{text!r} has a fraction of a cent")
    euros = re.sub(r"[.,]", "", match["euros"])
    return int(euros + fraction.ljust(2, "0"))
