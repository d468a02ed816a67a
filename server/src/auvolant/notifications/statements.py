"""The statements of `delivery`. Building one costs more than running it, so each is built once."""

from functools import cache

from sqlalchemy import Update, bindparam, literal, select, update

from auvolant.notifications.channels import CURRENT_TIME, Channel
from auvolant.notifications.models import Notification
from auvolant.users.models import User

MAX_ATTEMPT_COUNT = 30

_UPDATE_NOTIFICATIONS = update(Notification).execution_options(synchronize_session=False)


@cache
def build_drop_statement(channel: Channel) -> Update:
    obsolete_ids = (
        select(Notification.id)
        .where(
            channel.due_at <= CURRENT_TIME,
            channel.is_obsolete | (channel.attempt_count >= MAX_ATTEMPT_COUNT),
        )
        .with_for_update(skip_locked=True)
    )
    return _UPDATE_NOTIFICATIONS.where(Notification.id.in_(obsolete_ids)).values(
        {channel.due_at: None}
    )


@cache
def build_claim_statement(channel: Channel) -> Update:
    due_rows = (
        select(Notification.id)
        .where(channel.due_at <= CURRENT_TIME, ~channel.is_obsolete)
        .order_by(channel.due_at)
        .limit(channel.batch_size)
        .with_for_update(skip_locked=True)
        .cte()
    )
    # The delay grows with each attempt, and always outlasts the send's timeout.
    retry_time = (channel.attempt_count + 2) * literal(channel.timeout) + CURRENT_TIME
    return (
        _UPDATE_NOTIFICATIONS.where(
            Notification.id == due_rows.c.id, Notification.user_id == User.id
        )
        .values({channel.due_at: retry_time, channel.attempt_count: channel.attempt_count + 1})
        .returning(Notification, User.language, User.email)
    )


@cache
def build_sent_statement(channel: Channel) -> Update:
    is_sent = Notification.id.in_(bindparam("sent_ids"))
    return _UPDATE_NOTIFICATIONS.where(is_sent).values(channel.sent_values)
