"""`python -m tests.fault_run`: the full fault run, on a temporary database."""

import asyncio
from pathlib import Path
from tempfile import TemporaryDirectory

import typer

from auvolant.migrations.runner import upgrade_database
from dev.databases import create_temporary_database
from tests.fault_run.runner import FaultRun


def run_faults(order_count: int = 2000, seed: int = 1):
    with create_temporary_database() as database_url, TemporaryDirectory() as output_directory:
        upgrade_database(database_url)
        fault_run = FaultRun(
            database_url, Path(output_directory), seed, disruption_interval=(20, 100)
        )
        report = asyncio.run(fault_run.execute(order_count))
    for name, count in sorted(report.counts.items()):
        print(f"{count:>7} {name}")
    print(f"{len(report.violations):>7} violations", *report.violations, sep="\n")
    raise typer.Exit(1 if report.violations else 0)


typer.run(run_faults)
