from contextlib import suppress

from hypothesis import given, settings, strategies

from auvolant.catalogue.importing.layout import read_product_table, resolve_mapping
from auvolant.catalogue.importing.prices import parse_price_cents
from auvolant.catalogue.importing.rows import parse_rows
from auvolant.errors import InvalidInputError

HEADER = "nom;prix;variante;contenance;allergènes;disponible\n"
CSV_TEXT = strategies.text(";,.\t|\"'\\\r\n\x00\x1c\x85 €0129aégk")


@settings(deadline=None, derandomize=True, database=None, max_examples=300)
@given(strategies.binary() | CSV_TEXT.map(lambda text: (HEADER + text).encode()))
def test_any_file_is_refused_as_invalid_input_or_gives_valid_rows(content):
    with suppress(InvalidInputError):
        table = read_product_table(content)
        valid_rows, _rejected_rows = parse_rows(table, resolve_mapping(table, None))

        assert all(row.values.name and row.values.price_cents > 0 for row in valid_rows)


@settings(deadline=None, derandomize=True, database=None)
@given(strategies.integers(0, 1_000_000), strategies.sampled_from(".,"))
def test_any_price_with_two_decimals_is_exact(cents, decimal_mark):
    assert parse_price_cents(f"{cents // 100}{decimal_mark}{cents % 100:02}") == cents
