"""The bundled list of French towns and postcodes, built by scripts/build_towns_file.py."""

import csv
import gzip
from bisect import bisect_left
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from auvolant.geocoding.positions import Position
from auvolant.geocoding.text import build_town_key

MAX_PREFIX_TOWN_COUNT = 5


@dataclass(frozen=True, slots=True)
class Town:
    """A commune, identified by its INSEE code. position is None where GeoNames lacks it."""

    code: str
    name: str
    key: str
    postcodes: tuple[str, ...]
    population: int
    position: Position | None

    @property
    def department(self) -> str:
        is_overseas = self.code.startswith("97")
        return self.code[:3] if is_overseas else self.code[:2]


class TownIndex:
    """Look-ups by name and postcode. Every list has the most populous town first."""

    def __init__(self, rows: list[dict[str, str]]) -> None:
        self._towns_by_key: dict[str, list[Town]] = defaultdict(list)
        self._towns_by_postcode: dict[str, list[Town]] = defaultdict(list)
        self._towns_by_code: dict[str, Town] = {}
        self._district_positions: dict[str, Position] = {}
        for row in sorted(rows, key=lambda row: -int(row["population"])):
            position = Position(float(row["lat"]), float(row["lng"])) if row["lat"] else None
            postcodes = tuple(row["postcodes"].split())
            if row["parent_code"]:
                # A district of Paris, Lyon or Marseille, which sorts after its larger parent.
                self._towns_by_code[row["code"]] = self._towns_by_code[row["parent_code"]]
                if position:
                    self._district_positions |= dict.fromkeys(postcodes, position)
                continue
            key = build_town_key(row["name"])
            town = Town(row["code"], row["name"], key, postcodes, int(row["population"]), position)
            self._towns_by_code[town.code] = town
            self._towns_by_key[key].append(town)
            for postcode in postcodes:
                self._towns_by_postcode[postcode].append(town)
        self._sorted_keys = sorted(self._towns_by_key)

    def find_by_code(self, code: str) -> Town | None:
        """Return the town of an INSEE code; a district's code gives its parent town."""
        return self._towns_by_code.get(code)

    def find_by_name(self, name: str) -> list[Town]:
        return self._towns_by_key.get(build_town_key(name), [])

    def find_by_postcode(self, postcode: str) -> list[Town]:
        return self._towns_by_postcode.get(postcode, [])

    def find_by_name_prefix(self, prefix: str) -> list[Town]:
        key = build_town_key(prefix)
        if not key:
            return []
        start = bisect_left(self._sorted_keys, key)
        end = bisect_left(self._sorted_keys, key + "~")
        towns = [town for name in self._sorted_keys[start:end] for town in self._towns_by_key[name]]
        return sorted(towns, key=lambda town: -town.population)[:MAX_PREFIX_TOWN_COUNT]

    def find_district_position(self, postcode: str) -> Position | None:
        return self._district_positions.get(postcode)


@cache
def load_town_index() -> TownIndex:
    resource = files("auvolant.geocoding") / "data" / "towns.csv.gz"
    with resource.open("rb") as file, gzip.open(file, "rt", encoding="utf-8", newline="") as text:
        return TownIndex(list(csv.DictReader(text)))
