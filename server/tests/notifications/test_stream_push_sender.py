import asyncio
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy.exc import OperationalError

from auvolant.adapters.push_sender import PushPayload
from auvolant.database import Database
from auvolant.events.messages import CHANNEL_NAME, EventEnvelope
from auvolant.notifications.stream_push_sender import StreamPushSender
from dev.databases import replace_database_name
from tests.support.databases import record_statements
from tests.support.servers import WAIT_TIMEOUT_SECONDS

PUSH_COUNT = 10


@pytest.fixture
def notification_ids_by_user_id():
    return {uuid4(): uuid4() for _ in range(PUSH_COUNT)}


def send_concurrently(database, notification_ids_by_user_id):
    sender = StreamPushSender(database)
    calls = [
        sender.send(
            user_id, "ready", PushPayload(notification_id=id, order_id=None, title="", body="")
        )
        for user_id, id in notification_ids_by_user_id.items()
    ]
    return asyncio.gather(*calls, return_exceptions=True)


async def test_concurrent_pushes_each_reach_their_own_user(
    database, database_url, notification_ids_by_user_id
):
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as listener:
        await listener.execute(f"LISTEN {CHANNEL_NAME}")

        await send_concurrently(database, notification_ids_by_user_id)

        messages = listener.notifies(timeout=WAIT_TIMEOUT_SECONDS, stop_after=PUSH_COUNT)
        envelopes = [EventEnvelope.model_validate_json(entry.payload) async for entry in messages]

    assert [(envelope.audience_ids, envelope.event.id) for envelope in envelopes] == [
        ([user_id], id) for user_id, id in notification_ids_by_user_id.items()
    ]


async def test_pushes_that_wait_for_the_first_share_one_statement(
    database, notification_ids_by_user_id
):
    with record_statements(database) as statements:
        await send_concurrently(database, notification_ids_by_user_id)

    assert len(statements) == 2


async def test_database_failure_fails_every_concurrent_push(
    database_url, notification_ids_by_user_id
):
    missing_database = Database(replace_database_name(database_url, "auvolant_missing"))

    results = await send_concurrently(missing_database, notification_ids_by_user_id)

    assert [type(result) for result in results] == [OperationalError] * PUSH_COUNT
