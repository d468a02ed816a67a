from auvolant.migrations.runner import upgrade_database
from dev.databases import create_temporary_database
from tests.fault_run.runner import FaultRun


async def test_no_order_payment_or_notification_is_lost_under_faults(tmp_path):
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        fault_run = FaultRun(database_url, tmp_path, seed=1, disruption_interval=(10, 30))

        report = await fault_run.execute(order_count=120)

    assert report.violations == []
    assert report.counts["workers killed"] > 2
