import pytest

from auvolant.catalogue.importing.prices import (
    AmbiguousPriceError,
    has_three_decimals,
    parse_price_cents,
)


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("3,8", 380),
        ("3.80", 380),
        ("3,80 €", 380),
        ("€3.80", 380),
        ("3€80", 380),
        ("3,80 EUR TTC", 380),
        ("4,35", 435),
        ("12", 1200),
        (",5", 50),
        ("0.540", 54),
        ("3.800000", 380),
        ("1\u202f234,50", 123450),
        ("1.234,50", 123450),
        ("1,234.50", 123450),
    ],
)
def test_price_is_read_exactly(text, expected_cents):
    assert parse_price_cents(text) == expected_cents


@pytest.mark.parametrize(
    "text", ["", "€", "-2", "variable", "0,125", "3 80", "3,20 HT", "$4", "1,2,3", "1e3"]
)
def test_other_text_is_not_a_price(text):
    with pytest.raises(ValueError, match=r"not a price|fraction of a cent"):
        parse_price_cents(text)


@pytest.mark.parametrize("text", ["1,234", "1.200"])
def test_three_digits_after_a_lone_separator_are_ambiguous(text):
    with pytest.raises(AmbiguousPriceError):
        parse_price_cents(text)


def test_three_digits_are_decimals_in_a_padded_column():
    assert parse_price_cents("3.000", is_three_decimal_column=True) == 300


@pytest.mark.parametrize(
    ("column_values", "is_padded"),
    [(["3.000", "7.890", ""], True), (["3,80", "1.200", "2"], False), (["1.200"], False)],
)
def test_column_is_padded_when_most_prices_have_three_decimals(column_values, is_padded):
    assert has_three_decimals(column_values) is is_padded
