import json
import subprocess
from zipfile import ZipFile

import pytest

pytestmark = pytest.mark.distribution


def test_wheel_holds_address_file(wheel_path):
    assert "auvolant/geocoding/data/towns.csv.gz" in ZipFile(wheel_path).namelist()


def test_wheel_holds_only_production_package(wheel_path):
    top_level_names = {name.split("/")[0] for name in ZipFile(wheel_path).namelist()}

    assert {name for name in top_level_names if not name.endswith(".dist-info")} == {"auvolant"}


def test_server_without_settings_exits_with_one_line(installed_command):
    result = subprocess.run([installed_command, "serve"], env={}, capture_output=True, text=True)

    [message] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in message
    assert "JWT_SECRET" in message


def test_installed_server_serves_order(production_run):
    assert (production_run.order["status"], production_run.order["totalCents"]) == (
        "handed_over",
        260,
    )


def test_each_request_is_logged_as_json_with_its_own_identifier(production_run):
    entries = [json.loads(line) for line in production_run.log_lines]

    request_ids = [entry["request_id"] for entry in entries if entry["event"] == "request"]
    assert len(set(request_ids)) == len(request_ids) > 10


def test_logs_hold_no_secret(production_run):
    logs = "\n".join(production_run.log_lines)

    assert [secret for secret in production_run.secrets if secret in logs] == []


def test_metrics_cover_each_worker(production_run):
    assert 'count{method="POST",route="/orders",status="201"} 1.0' in production_run.metrics
