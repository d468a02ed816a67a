"""Measure the accuracy and latency of GET /addresses on shops whose position is known.

Usage: poetry run python -m scripts.measure_geocoding SHOPS_CSV ADDRESS_FILE...

SHOPS_CSV has the columns address, postcode, latitude and longitude. The address files are imported
into a temporary database on the PostgreSQL server of DATABASE_URL.
"""

import asyncio
import csv
import logging
import statistics
import time
from collections import Counter
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import httpx
import structlog
import typer

from auvolant.adapters.clock import SystemClock
from auvolant.app import create_app
from auvolant.database import Database
from auvolant.geocoding.commands import import_address_file
from auvolant.geocoding.positions import Position, compute_distance_meters
from auvolant.migrations.runner import upgrade_database
from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.seed import load_accounts, seed_empty_database
from dev.settings import DevSettings
from dev.stand_ins import create_stand_ins

MAX_ERROR_METERS = 100
TARGET_SHARE = 0.97
TARGET_P95_MILLISECONDS = 50


@dataclass(frozen=True)
class Measurement:
    precision: str
    is_accurate: bool
    milliseconds: float


async def measure_shop(client: httpx.AsyncClient, shop: dict[str, str]) -> Measurement:
    query = f"{shop['address']} {shop['postcode']}"
    start_time = time.perf_counter()
    response = await client.get("/addresses", params={"query": query})
    milliseconds = (time.perf_counter() - start_time) * 1000
    matches = response.raise_for_status().json()["items"]
    if not matches:
        return Measurement("no match", False, milliseconds)
    error_meters = compute_distance_meters(
        Position(float(shop["latitude"]), float(shop["longitude"])),
        Position(matches[0]["lat"], matches[0]["lng"]),
    )
    return Measurement(matches[0]["matchPrecision"], error_meters <= MAX_ERROR_METERS, milliseconds)


async def measure_shops(
    database_url: str, shops: list[dict[str, str]], address_paths: list[Path]
) -> list[Measurement]:
    for path in address_paths:
        await import_address_file(database_url, path)
    settings = DevSettings(database_url=database_url, dev_seed="operator")
    await seed_empty_database(settings)
    app = create_app(settings, create_stand_ins(Database(database_url), SystemClock()))
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://auvolant") as client:
        credentials = load_accounts(settings)[0].model_dump(include={"email", "password"})
        response = await client.post("/auth/signin", json=credentials)
        client.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['token']}"
        measurements = [await measure_shop(client, shop) for shop in shops]
    await app.state.context.database.close_connections()
    return measurements


def report_measurements(shops_path: Path, address_paths: list[Path]) -> None:
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    with shops_path.open(encoding="utf-8-sig", newline="") as file:
        shops = list(csv.DictReader(file))
    database_url = replace_database_name(DevSettings().database_url, f"auvolant_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        upgrade_database(database_url)
        measurements = asyncio.run(measure_shops(database_url, shops, address_paths))
    finally:
        drop_database(database_url)

    counts = Counter(entry.precision for entry in measurements)
    accurate_counts = Counter(entry.precision for entry in measurements if entry.is_accurate)
    for precision, count in counts.most_common():
        print(f"{precision}: {accurate_counts[precision]} of {count} within {MAX_ERROR_METERS} m")
    share = accurate_counts.total() / len(measurements)
    percentiles = statistics.quantiles([entry.milliseconds for entry in measurements], n=100)
    median, p95 = percentiles[49], percentiles[94]
    print(f"Within {MAX_ERROR_METERS} m: {share:.1%} (target {TARGET_SHARE:.0%})")
    print(f"Median {median:.1f} ms, p95 {p95:.1f} ms (target {TARGET_P95_MILLISECONDS} ms)")
    if share < TARGET_SHARE or p95 >= TARGET_P95_MILLISECONDS:
        raise typer.Exit(1)


if __name__ == "__main__":
    typer.run(report_measurements)
